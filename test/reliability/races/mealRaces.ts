import { createScanner, createStudent, issueQrPayload } from '@/test/fixtures/accounts';
import { payMerchant } from '@/test/fixtures/payments';
import { getBalanceCents, getVoucher } from '@/test/fixtures/storedData';
import { createParties, readBalances } from './parties';
import type { Race } from './race';

const LUNCH = { meal: 'lunch', residenceId: 'protea-house' };

export const mealRaces: Race[] = [
  {
    title: 'two scanners admitting one student at different residences',
    async arrange(campus) {
      campus.setTime('12:30');
      const [scanner, otherScanner] = [await createScanner(campus), await createScanner(campus)];
      const qrPayload = await issueQrPayload(campus, await createStudent(campus));
      const readLunchCount = async (residenceId) =>
        (await campus.call(scanner, 'getAdmissionCounts', { residenceId })).lunch;
      return {
        actions: [
          () => campus.call(scanner, 'admitStudent', { ...LUNCH, qrPayload }),
          () =>
            campus.call(otherScanner, 'admitStudent', {
              ...LUNCH,
              qrPayload,
              residenceId: 'aloe-court',
            }),
        ],
        readState: async () => ({
          proteaCount: await readLunchCount('protea-house'),
          aloeCount: await readLunchCount('aloe-court'),
        }),
      };
    },
    whenFirstWins: {
      results: ['success', 'already_admitted'],
      state: { proteaCount: 1, aloeCount: 0 },
    },
    whenSecondWins: {
      results: ['already_admitted', 'success'],
      state: { proteaCount: 0, aloeCount: 1 },
    },
  },
  {
    title: 'a voucher request against a card issue',
    async arrange(campus) {
      const [student, scanner] = [await createStudent(campus), await createScanner(campus)];
      return {
        actions: [
          () => campus.call(student, 'requestVoucher'),
          () => campus.call(scanner, 'issueVoucherByCard', getCardFields(student)),
        ],
        readState: async () => ({
          balanceCents: await getBalanceCents(campus, student),
          issuedBy: (await getVoucher(campus, student)).issuedBy,
        }),
      };
    },
    whenFirstWins: {
      results: ['success', 'already_issued'],
      state: { balanceCents: 4500, issuedBy: 'self' },
    },
    whenSecondWins: {
      results: ['already_issued', 'success'],
      state: { balanceCents: 4500, issuedBy: 'scanner' },
    },
  },
  {
    title: 'a voucher cancellation in the app against one by card',
    async arrange(campus) {
      const student = await createStudent(campus, { balanceCents: 9000 });
      const scanner = await createScanner(campus);
      await campus.call(student, 'requestVoucher');
      return {
        actions: [
          () => campus.call(student, 'cancelVoucher'),
          () => campus.call(scanner, 'cancelVoucherByCard', getCardFields(student)),
        ],
        readState: async () => ({ balanceCents: await getBalanceCents(campus, student) }),
      };
    },
    whenFirstWins: { results: ['success', 'no_active_voucher'], state: { balanceCents: 9000 } },
    whenSecondWins: { results: ['no_active_voucher', 'success'], state: { balanceCents: 9000 } },
  },
  {
    title: 'a voucher cancellation against a payment',
    async arrange(campus) {
      const parties = await createParties(campus);
      return {
        actions: [
          () => campus.call(parties.student, 'cancelVoucher'),
          () => payMerchant(parties, 1000),
        ],
        async readState() {
          const { status, spentCents } = await getVoucher(campus, parties.student);
          return { status, spentCents, ...(await readBalances(parties)) };
        },
      };
    },
    whenFirstWins: {
      results: ['success', 'insufficient_funds'],
      state: { status: 'cancelled', spentCents: 0, studentCents: 0, merchantCents: 0 },
    },
    whenSecondWins: {
      results: ['partly_spent', 'success'],
      state: { status: 'active', spentCents: 1000, studentCents: 3500, merchantCents: 1000 },
    },
  },
  {
    title: 'a voucher against a lunch admission when a voucher replaces lunch',
    async arrange(campus) {
      campus.setTime('12:30');
      await campus.db.settings.update({ voucherReplacesLunch: true });
      const [student, scanner] = [await createStudent(campus), await createScanner(campus)];
      const qrPayload = await issueQrPayload(campus, student);
      return {
        actions: [
          () => campus.call(scanner, 'issueVoucherByCard', getCardFields(student)),
          () => campus.call(scanner, 'admitStudent', { ...LUNCH, qrPayload }),
        ],
        readState: async () => ({
          balanceCents: await getBalanceCents(campus, student),
          admissionCount: (await campus.db.admissions.get()).size,
        }),
      };
    },
    whenFirstWins: {
      results: ['success', 'voucher_replaces_lunch'],
      state: { balanceCents: 4500, admissionCount: 0 },
    },
    whenSecondWins: {
      results: ['lunch_already_admitted', 'success'],
      state: { balanceCents: 0, admissionCount: 1 },
    },
  },
];

function getCardFields({ cardCode }) {
  return { student: { method: 'card', text: cardCode } };
}
