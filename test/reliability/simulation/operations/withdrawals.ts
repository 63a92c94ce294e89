import { BANK_DETAILS } from '@/test/fixtures/withdrawals';
import { getBalanceCents } from '../model/state';
import { MIN_WITHDRAWAL_CENTS } from '../model/withdrawals';
import { compareCall, type Simulation } from '../simulation';

export const withdrawalOperations = [
  { weight: 2, run: saveBankAccount },
  { weight: 4, run: requestWithdrawal },
  {
    weight: 2,
    run: (simulation) => compareCall(simulation, simulation.admin, 'createPayoutBatch'),
  },
  { weight: 3, run: markWithdrawalPaid, canRun: hasProcessingWithdrawal },
  { weight: 3, run: markWithdrawalFailed, canRun: hasProcessingWithdrawal },
];

function hasProcessingWithdrawal({ model }: Simulation): boolean {
  return model.withdrawals.some(({ status }) => status === 'processing');
}

function saveBankAccount(simulation: Simulation) {
  const merchant = simulation.random.pickItem(simulation.merchants);
  return compareCall(simulation, merchant, 'saveBankAccount', BANK_DETAILS);
}

function requestWithdrawal(simulation: Simulation) {
  const { model, random, merchants } = simulation;
  const merchant = random.pickPreferred(
    merchants,
    ({ id }) => getBalanceCents(model, id) >= MIN_WITHDRAWAL_CENTS,
  );
  const balanceCents = getBalanceCents(model, merchant.id);
  const amountCents = random.pickAmountCents(MIN_WITHDRAWAL_CENTS, balanceCents);
  return compareCall(simulation, merchant, 'requestWithdrawal', { amountCents });
}

function markWithdrawalPaid(simulation: Simulation) {
  const fields = { withdrawalId: pickWithdrawalId(simulation), reference: 'EFT-1001' };
  return compareCall(simulation, simulation.admin, 'markWithdrawalPaid', fields);
}

function markWithdrawalFailed(simulation: Simulation) {
  const fields = { withdrawalId: pickWithdrawalId(simulation), reason: 'Account closed' };
  return compareCall(simulation, simulation.admin, 'markWithdrawalFailed', fields);
}

function pickWithdrawalId({ model, random }: Simulation): string {
  const withdrawal = random.pickPreferred(
    model.withdrawals,
    ({ id, status }) => status === 'processing' && model.batchedWithdrawalIds.has(id),
  );
  return withdrawal.id;
}
