import { DAY_MS } from '@skaftin/domain/campusTime';
import type { UnansweredDebit } from '@/src/store/savedData';
import { useSavedValue } from '../data/useSavedValue';
import { useNow } from '../useNow';

/** Under the 30 days for which the server keeps a key. A later retry would be a second debit. */
const RETENTION_MS = 28 * DAY_MS;

export type DebitRequest = UnansweredDebit['request'];

/** The request of `scope` that has no response yet. It outlasts its screen and a restart. */
export function useUnansweredDebit(scope: string) {
  const [savedDebits = [], saveDebits] = useSavedValue('unansweredDebits');
  const now = useNow(DAY_MS);
  const debits = savedDebits.filter(({ expiresAt }) => now < expiresAt);
  const otherDebits = debits.filter((debit) => debit.scope !== scope);

  return {
    unansweredRequest: debits.find((debit) => debit.scope === scope)?.request,
    saveRequest: (request: DebitRequest) =>
      saveDebits([...otherDebits, { scope, request, expiresAt: now + RETENTION_MS }]),
    removeRequest: () => saveDebits(otherDebits),
  };
}
