import { randomUUID } from 'node:crypto';
import { expirePayments } from '@/functions/src/payments/expirePayments';
import { createManualClock } from '@/test/fakes/manualClock';
import type { Campus } from '@/test/fixtures/campus';
import { chargeStudent, getPayment, payMerchant } from '@/test/fixtures/payments';
import { createParties, readBalances } from './parties';
import type { Race } from './race';

const PAID = { studentCents: 1500, merchantCents: 3000 };
const UNPAID = { studentCents: 4500, merchantCents: 0 };
/** A decision on a charge that has ended is not refused: it reports the final status. */
const BOTH_SUCCEED = ['success', 'success'];

export const paymentRaces: Race[] = [
  {
    title: 'two payments of the same money',
    async arrange(campus) {
      const parties = await createParties(campus);
      return {
        actions: [() => payMerchant(parties, 3000), () => payMerchant(parties, 3000)],
        readState: () => readBalances(parties),
      };
    },
    whenFirstWins: { results: ['success', 'insufficient_funds'], state: PAID },
    whenSecondWins: { results: ['insufficient_funds', 'success'], state: PAID },
  },
  {
    title: 'a payment against its retry with the same idempotency key',
    async arrange(campus) {
      const parties = await createParties(campus);
      const { student, merchant } = parties;
      const request = { merchantId: merchant.id, amountCents: 3000, idempotencyKey: randomUUID() };
      const sendRequest = () => campus.call(student, 'createPayment', request);
      return { actions: [sendRequest, sendRequest], readState: () => readBalances(parties) };
    },
    whenFirstWins: { results: ['success', 'success'], state: PAID },
    whenSecondWins: { results: ['success', 'success'], state: PAID },
  },
  {
    title: 'an approval against a decline',
    arrange: (campus) =>
      arrangeApprovalRace(campus, ({ student }, charge) =>
        campus.call(student, 'declinePayment', { paymentId: charge.id }),
      ),
    whenFirstWins: getChargeOutcome('approved', PAID),
    whenSecondWins: getChargeOutcome('declined', UNPAID),
  },
  {
    title: "an approval against the merchant's cancellation",
    arrange: (campus) =>
      arrangeApprovalRace(campus, ({ merchant }, charge) =>
        campus.call(merchant, 'cancelCharge', { paymentId: charge.id }),
      ),
    whenFirstWins: getChargeOutcome('approved', PAID),
    whenSecondWins: getChargeOutcome('cancelled', UNPAID),
  },
  {
    title: 'an approval against the expiry job',
    arrange: (campus) =>
      arrangeApprovalRace(campus, (_parties, charge) =>
        expirePayments({ ...campus.dependencies, clock: createManualClock(charge.expiresAt) }),
      ),
    whenFirstWins: getChargeOutcome('approved', PAID),
    whenSecondWins: getChargeOutcome('expired', UNPAID),
  },
  {
    title: 'two charges by one merchant to one student',
    async arrange(campus) {
      const parties = await createParties(campus);
      return {
        actions: [() => chargeStudent(parties, 3000), () => chargeStudent(parties, 3000)],
        readState: async () => ({ paymentCount: (await campus.db.payments.get()).size }),
      };
    },
    whenFirstWins: { results: ['success', 'charge_already_pending'], state: { paymentCount: 1 } },
    whenSecondWins: { results: ['charge_already_pending', 'success'], state: { paymentCount: 1 } },
  },
  {
    title: 'a payment in flight against the lookup of its outcome',
    async arrange(campus) {
      const parties = await createParties(campus);
      const { student, merchant } = parties;
      const idempotencyKey = randomUUID();
      const request = { merchantId: merchant.id, amountCents: 3000, idempotencyKey };
      let lookup;
      return {
        actions: [
          () => campus.call(student, 'createPayment', request),
          async () => {
            lookup = await campus.call(student, 'resolvePaymentOutcome', { idempotencyKey });
          },
        ],
        readState: async () => ({
          isReportedPaid: lookup.result !== null,
          ...(await readBalances(parties)),
        }),
      };
    },
    whenFirstWins: { results: ['success', 'success'], state: { isReportedPaid: true, ...PAID } },
    whenSecondWins: {
      results: ['idempotency_key_voided', 'success'],
      state: { isReportedPaid: false, ...UNPAID },
    },
  },
];

/** The first action approves a R30.00 charge in its last millisecond. The second is `endCharge`. */
async function arrangeApprovalRace(campus: Campus, endCharge) {
  const parties = await createParties(campus);
  const charge = await chargeStudent(parties, 3000);
  campus.clock.setNow(charge.expiresAt - 1);
  let approval;
  return {
    actions: [
      async () => {
        approval = await campus.call(parties.student, 'approvePayment', { paymentId: charge.id });
      },
      () => endCharge(parties, charge),
    ],
    readState: async () => ({
      storedStatus: (await getPayment(campus, charge)).status,
      reportedStatus: approval.payment.status,
      ...(await readBalances(parties)),
    }),
  };
}

function getChargeOutcome(status: string, balances: object) {
  return {
    results: BOTH_SUCCEED,
    state: { storedStatus: status, reportedStatus: status, ...balances },
  };
}
