import { expireBalances } from '@/functions/src/ledger/expiry';
import type { Campus } from '@/test/fixtures/campus';
import { payMerchant } from '@/test/fixtures/payments';
import { createParties, readBalances } from './parties';
import type { Race } from './race';

const NEW_VOUCHER_REMAINS = {
  results: ['success', 'success'],
  state: { studentCents: 4500, merchantCents: 0 },
};

export const monthEndRaces: Race[] = [
  {
    title: 'month-end expiry against a payment',
    async arrange(campus) {
      const { parties, runExpiry, readState } = await arrangeNewMonth(campus);
      return { actions: [runExpiry, () => payMerchant(parties, 3000)], readState };
    },
    whenFirstWins: {
      results: ['success', 'insufficient_funds'],
      state: { studentCents: 0, merchantCents: 0 },
    },
    whenSecondWins: {
      results: ['success', 'success'],
      state: { studentCents: 0, merchantCents: 3000 },
    },
  },
  {
    title: "month-end expiry against the new month's first voucher",
    async arrange(campus) {
      const { parties, runExpiry, readState } = await arrangeNewMonth(campus);
      const requestVoucher = () => campus.call(parties.student, 'requestVoucher');
      return { actions: [runExpiry, requestVoucher], readState };
    },
    whenFirstWins: NEW_VOUCHER_REMAINS,
    whenSecondWins: NEW_VOUCHER_REMAINS,
  },
  {
    title: "two month-end expiry runs after the new month's first voucher",
    async arrange(campus) {
      const { parties, runExpiry, readState } = await arrangeNewMonth(campus);
      await campus.call(parties.student, 'requestVoucher');
      return { actions: [runExpiry, runExpiry], readState };
    },
    whenFirstWins: NEW_VOUCHER_REMAINS,
    whenSecondWins: NEW_VOUCHER_REMAINS,
  },
];

/** On 1 March, a student still holds R45.00 from February and expiry has not run. */
async function arrangeNewMonth(campus: Campus) {
  await campus.db.settings.update({ monthEndExpiryEnabledAt: campus.clock.getNow() });
  const parties = await createParties(campus);
  campus.setTime('00:01', '2027-03-01');
  return {
    parties,
    runExpiry: () => expireBalances(campus.dependencies),
    readState: () => readBalances(parties),
  };
}
