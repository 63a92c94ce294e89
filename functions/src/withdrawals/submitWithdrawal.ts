import { awaitAllTasks } from '../awaitAllTasks';
import { readQuery } from '../database/readDocuments';
import type { Dependencies } from '../dependencies';
import { recordPayoutOutcome } from './settlement';

const MAX_RESUBMISSION_COUNT = 200;

/** Submits a withdrawal whose status is `requested`. Rejects when the outcome is unknown. */
export async function submitWithdrawal(
  dependencies: Dependencies,
  withdrawalId: string,
): Promise<void> {
  const withdrawal = (await dependencies.db.withdrawals.doc(withdrawalId).get()).data();
  if (withdrawal?.status !== 'requested') return;

  const outcome = await dependencies.payoutProvider.submitPayout({
    withdrawalId,
    beneficiaryId: withdrawal.bankAccount.providerBeneficiaryId,
    amountCents: withdrawal.amountCents,
  });
  await recordPayoutOutcome(dependencies, withdrawalId, outcome);
}

export async function resubmitWithdrawals(dependencies: Dependencies): Promise<void> {
  const withdrawals = await readQuery(
    dependencies.db.withdrawals.where('status', '==', 'requested').limit(MAX_RESUBMISSION_COUNT),
  );
  await awaitAllTasks(
    withdrawals.map(({ id }) => submitWithdrawal(dependencies, id)),
    'submissions',
  );
}
