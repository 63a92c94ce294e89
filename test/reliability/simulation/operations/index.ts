import type { Simulation } from '../simulation';
import { administrationOperations } from './administration';
import { clockOperations } from './clock';
import { jobOperations } from './jobs';
import { mealOperations } from './meals';
import { paymentOperations } from './payments';
import { replayOperations } from './replays';
import { withdrawalOperations } from './withdrawals';

interface Operation {
  /** The frequency relative to the other operations. */
  weight: number;
  canRun?(simulation: Simulation): boolean;
  run(simulation: Simulation): unknown;
}

const WEIGHTED_OPERATIONS: Operation[] = [
  ...administrationOperations,
  ...clockOperations,
  ...jobOperations,
  ...mealOperations,
  ...paymentOperations,
  ...replayOperations,
  ...withdrawalOperations,
].flatMap((operation) => Array(operation.weight).fill(operation));

export async function runRandomOperation(simulation: Simulation): Promise<void> {
  const operations = WEIGHTED_OPERATIONS.filter(({ canRun }) => canRun?.(simulation) ?? true);
  await simulation.random.pickItem(operations).run(simulation);
}
