import { recordPayoutOutcome } from '@/functions/src/withdrawals/settlement';
import { createAdmin, createStudent } from '@/test/fixtures/accounts';
import type { Campus } from '@/test/fixtures/campus';
import { payMerchant } from '@/test/fixtures/payments';
import { getBalanceCents } from '@/test/fixtures/storedData';
import {
  createMerchantWithBankAccount,
  getWithdrawal,
  requestWithdrawal,
} from '@/test/fixtures/withdrawals';
import { readBalances } from './parties';
import type { Race } from './race';

const REVERSED = { status: 'failed', balanceCents: 20_000, processingCounts: [0] };
const BATCHED = { status: 'processing', balanceCents: 5000, processingCounts: [1] };
const WITHDRAWN = { studentCents: 1500, merchantCents: 0 };
const REFUNDED = { studentCents: 4500, merchantCents: 20_000 };

export const merchantRaces: Race[] = [
  {
    title: 'two withdrawals of the same money',
    async arrange(campus) {
      const { withdrawBalance, readState } = await arrangeSale(campus);
      return { actions: [withdrawBalance, withdrawBalance], readState };
    },
    whenFirstWins: { results: ['success', 'insufficient_funds'], state: WITHDRAWN },
    whenSecondWins: { results: ['insufficient_funds', 'success'], state: WITHDRAWN },
  },
  {
    title: 'two refunds of the same payment',
    async arrange(campus) {
      const { refundPayment, readState } = await arrangeSale(campus);
      return { actions: [refundPayment, refundPayment], readState };
    },
    whenFirstWins: { results: ['success', 'refund_exceeds_payment'], state: REFUNDED },
    whenSecondWins: { results: ['refund_exceeds_payment', 'success'], state: REFUNDED },
  },
  {
    title: 'a withdrawal against a refund of the same money',
    async arrange(campus) {
      const { withdrawBalance, refundPayment, readState } = await arrangeSale(campus);
      return { actions: [withdrawBalance, refundPayment], readState };
    },
    whenFirstWins: { results: ['success', 'insufficient_funds'], state: WITHDRAWN },
    whenSecondWins: { results: ['insufficient_funds', 'success'], state: REFUNDED },
  },
  {
    title: 'two admins making a payout batch',
    async arrange(campus) {
      const { admins, readState } = await arrangeWithdrawal(campus);
      const actions = admins.map((admin) => () => campus.call(admin, 'createPayoutBatch'));
      return { actions, readState };
    },
    whenFirstWins: { results: ['success', 'nothing_to_batch'], state: BATCHED },
    whenSecondWins: { results: ['nothing_to_batch', 'success'], state: BATCHED },
  },
  {
    title: 'two admins reporting one failure',
    async arrange(campus) {
      const { admins, withdrawalId, readState } = await arrangeBatchedWithdrawal(campus);
      const fields = { withdrawalId, reason: 'Account closed' };
      const actions = admins.map(
        (admin) => () => campus.call(admin, 'markWithdrawalFailed', fields),
      );
      return { actions, readState };
    },
    whenFirstWins: { results: ['success', 'withdrawal_settled'], state: REVERSED },
    whenSecondWins: { results: ['withdrawal_settled', 'success'], state: REVERSED },
  },
  {
    title: 'a provider reporting one failure twice',
    async arrange(campus) {
      const { withdrawalId, readState } = await arrangeBatchedWithdrawal(campus);
      const outcome = { status: 'failed', failureReason: 'Account closed' };
      const reportFailure = () => recordPayoutOutcome(campus.dependencies, withdrawalId, outcome);
      return { actions: [reportFailure, reportFailure], readState };
    },
    whenFirstWins: { results: ['success', 'success'], state: REVERSED },
    whenSecondWins: { results: ['success', 'success'], state: REVERSED },
  },
  {
    title: 'marking a withdrawal paid against marking it failed',
    async arrange(campus) {
      const { admins, withdrawalId, readState } = await arrangeBatchedWithdrawal(campus);
      const actions = [
        () => campus.call(admins[0], 'markWithdrawalPaid', { withdrawalId, reference: 'EFT-1' }),
        () => campus.call(admins[1], 'markWithdrawalFailed', { withdrawalId, reason: 'Closed' }),
      ];
      return { actions, readState };
    },
    whenFirstWins: {
      results: ['success', 'withdrawal_settled'],
      state: { status: 'paid', balanceCents: 5000, processingCounts: [0] },
    },
    whenSecondWins: { results: ['withdrawal_settled', 'success'], state: REVERSED },
  },
];

/** A student pays R30.00 of a R45.00 voucher to a merchant who already holds R200.00. */
async function arrangeSale(campus: Campus) {
  const student = await createStudent(campus);
  const merchant = await createMerchantWithBankAccount(campus);
  await campus.call(student, 'requestVoucher');
  const { id: paymentId } = await payMerchant({ campus, student, merchant }, 3000);
  return {
    withdrawBalance: () => requestWithdrawal(campus, merchant, 23_000),
    refundPayment: () => campus.call(merchant, 'refundPayment', { paymentId, amountCents: 3000 }),
    readState: () => readBalances({ campus, student, merchant }),
  };
}

/** A merchant withdraws R150.00 of R200.00. `processingCounts` has one element per batch. */
async function arrangeWithdrawal(campus: Campus) {
  const admins = [await createAdmin(campus), await createAdmin(campus)];
  const merchant = await createMerchantWithBankAccount(campus);
  const withdrawalId = await requestWithdrawal(campus, merchant, 15_000);

  async function readState() {
    const batches = await campus.call(admins[0], 'listPayoutBatches', { cursor: null });
    return {
      status: (await getWithdrawal(campus, withdrawalId)).status,
      balanceCents: await getBalanceCents(campus, merchant),
      processingCounts: batches.items.map(({ processingCount }) => processingCount),
    };
  }

  return { admins, withdrawalId, readState };
}

async function arrangeBatchedWithdrawal(campus: Campus) {
  const arrangement = await arrangeWithdrawal(campus);
  await campus.call(arrangement.admins[0], 'createPayoutBatch');
  return arrangement;
}
