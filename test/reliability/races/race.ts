import type { Campus } from '@/test/fixtures/campus';
import type { Action } from './runActions';

interface Outcome {
  /** `success` or a refusal code, in the order of `actions`. */
  results: [string, string];
  state: object;
}

/** Two conflicting actions. Their only permitted outcomes are those of the two serial orders. */
export interface Race {
  title: string;
  arrange(campus: Campus): Promise<{ actions: [Action, Action]; readState(): Promise<object> }>;
  whenFirstWins: Outcome;
  whenSecondWins: Outcome;
}
