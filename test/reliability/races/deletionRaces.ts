import { payMerchant } from '@/test/fixtures/payments';
import { createParties, readBalances } from './parties';
import type { Race } from './race';

export const deletionRaces: Race[] = [
  {
    title: "a student's deletion against their payment",
    async arrange(campus) {
      const parties = await createParties(campus);
      return {
        actions: [
          () => campus.call(parties.student, 'deleteAccount', { forfeitCents: 4500 }),
          () => payMerchant(parties, 3000),
        ],
        readState: () => readBalances(parties),
      };
    },
    whenFirstWins: {
      results: ['success', 'not_registered'],
      state: { studentCents: 0, merchantCents: 0 },
    },
    whenSecondWins: {
      results: ['balance_changed', 'success'],
      state: { studentCents: 1500, merchantCents: 3000 },
    },
  },
  {
    title: "a merchant's deletion against a payment to them",
    async arrange(campus) {
      const parties = await createParties(campus);
      return {
        actions: [
          () => campus.call(parties.merchant, 'deleteAccount', { forfeitCents: 0 }),
          () => payMerchant(parties, 3000),
        ],
        readState: () => readBalances(parties),
      };
    },
    whenFirstWins: {
      results: ['success', 'unknown_merchant'],
      state: { studentCents: 4500, merchantCents: 0 },
    },
    whenSecondWins: {
      results: ['balance_changed', 'success'],
      state: { studentCents: 1500, merchantCents: 3000 },
    },
  },
  {
    title: "a student's deletion against a refund to them",
    async arrange(campus) {
      const parties = await createParties(campus);
      const { id: paymentId } = await payMerchant(parties, 3000);
      return {
        actions: [
          () => campus.call(parties.student, 'deleteAccount', { forfeitCents: 1500 }),
          () => campus.call(parties.merchant, 'refundPayment', { paymentId, amountCents: 3000 }),
        ],
        readState: () => readBalances(parties),
      };
    },
    whenFirstWins: {
      results: ['success', 'student_deleted'],
      state: { studentCents: 0, merchantCents: 3000 },
    },
    whenSecondWins: {
      results: ['balance_changed', 'success'],
      state: { studentCents: 4500, merchantCents: 0 },
    },
  },
];
