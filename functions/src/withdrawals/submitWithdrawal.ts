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

/** Attempts every withdrawal before rejecting, so that one timeout does not block the others. */
export async function resubmitWithdrawals(dependencies: Dependencies): Promise<void> {
  const withdrawals = await readQuery(
    dependencies.db.withdrawals.where('status', '==', 'requested').limit(MAX_RESUBMISSION_COUNT),
  );
  const results = await Promise.allSettled(
    withdrawals.map(({ id }) => submitWithdrawal(dependencies, id)),
  );
  const rejections = results.filter((result) => result.status === 'rejected');
  if (rejections.length > 0) {
    throw new AggregateError(
      rejections.map(({ reason }) => reason),
      `${rejections.length} of ${withdrawals.length} submissions returned no outcome`,
    );
  }
}
