import { formatAmount } from '@skaftin/domain/money';
import { RefusalError } from '@skaftin/domain/refusals';
import { IN_PROGRESS_STATUSES, type Withdrawal } from '@skaftin/domain/withdrawals';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import type { Call } from '../calls/call';
import { defineMutation, type Mutation } from '../calls/defineMutation';
import type { Settlement } from './payoutProvider';
import { settleWithdrawal } from './settlement';

export const markWithdrawalPaid = defineMutation({
  name: 'markWithdrawalPaid',
  roles: ['admin'],
  getReferences,
  apply: (mutation, { withdrawal }) =>
    markWithdrawal(mutation, withdrawal, {
      status: 'paid',
      providerRef: mutation.request.reference,
    }),
});

export const markWithdrawalFailed = defineMutation({
  name: 'markWithdrawalFailed',
  roles: ['admin'],
  getReferences,
  apply: (mutation, { withdrawal }) =>
    markWithdrawal(mutation, withdrawal, {
      status: 'failed',
      failureReason: mutation.request.reason,
    }),
});

function getReferences({ db, request }: Call<{ withdrawalId: string }>) {
  return { withdrawal: db.withdrawals.doc(request.withdrawalId) };
}

function markWithdrawal(mutation: Mutation, withdrawal: Withdrawal | null, settlement: Settlement) {
  if (!withdrawal) throw new RefusalError('not_found', 'withdrawalId does not exist');
  if (!IN_PROGRESS_STATUSES.includes(withdrawal.status)) {
    throw new RefusalError('withdrawal_settled', `status is already ${withdrawal.status}`);
  }
  if (withdrawal.batchId === null) {
    throw new RefusalError('withdrawal_not_batched', 'batchId must be set, received null');
  }

  settleWithdrawal(mutation, withdrawal, settlement);
  recordAuditEvent(mutation, {
    category: 'payout',
    summary: `Marked a withdrawal of ${formatAmount(withdrawal.amountCents)} as ${settlement.status}`,
    userId: withdrawal.merchantId,
  });
  return {};
}
