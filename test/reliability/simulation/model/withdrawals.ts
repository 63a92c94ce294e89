import { checkRefusals } from './refusal';
import { getBalanceCents, postEntry, sumAmounts, type Model } from './state';

export const MIN_WITHDRAWAL_CENTS = 5000;

export const withdrawalRules = {
  saveBankAccount,
  requestWithdrawal,
  createPayoutBatch,
  markWithdrawalPaid: (model, { withdrawalId }) => settleWithdrawal(model, withdrawalId, 'paid'),
  markWithdrawalFailed: (model, { withdrawalId }) =>
    settleWithdrawal(model, withdrawalId, 'failed'),
};

function saveBankAccount(model: Model, { callerId, accountNumber }) {
  model.bankAccountOwnerIds.add(callerId);
  return { accountLast4: accountNumber.slice(-4) };
}

function requestWithdrawal(model: Model, { callerId, generatedId, amountCents }) {
  checkRefusals({
    below_minimum_withdrawal: amountCents < MIN_WITHDRAWAL_CENTS,
    no_bank_account: !model.bankAccountOwnerIds.has(callerId),
    insufficient_funds: amountCents > getBalanceCents(model, callerId),
  });

  model.withdrawals.push({
    id: generatedId,
    merchantId: callerId,
    amountCents,
    status: 'processing',
    createdAt: model.now,
    settledAt: null,
  });
  postEntry(model, callerId, 'withdrawal', -amountCents);
  return { amountCents, balanceCents: getBalanceCents(model, callerId) };
}

function createPayoutBatch({ withdrawals, batchedWithdrawalIds }: Model) {
  const members = withdrawals.filter(({ id }) => !batchedWithdrawalIds.has(id));
  checkRefusals({ nothing_to_batch: members.length === 0 });

  for (const { id } of members) batchedWithdrawalIds.add(id);
  return { batch: { withdrawalCount: members.length, totalCents: sumAmounts(members) } };
}

function settleWithdrawal(model: Model, withdrawalId: string, status: string) {
  const withdrawal = model.withdrawals.find(({ id }) => id === withdrawalId);
  checkRefusals({ not_found: !withdrawal });
  checkRefusals({
    withdrawal_settled: withdrawal.status !== 'processing',
    withdrawal_not_batched: !model.batchedWithdrawalIds.has(withdrawalId),
  });

  withdrawal.status = status;
  withdrawal.settledAt = model.now;
  if (status === 'failed') {
    postEntry(model, withdrawal.merchantId, 'withdrawal_reversal', withdrawal.amountCents);
  }
  return {};
}
