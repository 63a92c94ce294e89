import { createMerchant, createStudent } from '@/test/fixtures/accounts';
import {
  chargeStudent,
  createPaymentParties,
  getPayment,
  payMerchant,
} from '@/test/fixtures/payments';
import { getBalanceCents, getVoucher } from '@/test/fixtures/storedData';

const CALLER_ROLES = {
  approvePayment: 'student',
  declinePayment: 'student',
  cancelCharge: 'merchant',
};

let parties, campus, student, merchant, charge;

beforeEach(async () => {
  parties = await createPaymentParties({ isClockFrozen: true });
  ({ campus, student, merchant } = parties);
  charge = await chargeStudent(parties, 2000);
});

function decideCharge(name, caller = parties[CALLER_ROLES[name]]) {
  return campus.call(caller, name, { paymentId: charge.id });
}

function getBalances() {
  return Promise.all([getBalanceCents(campus, student), getBalanceCents(campus, merchant)]);
}

test('an approval 1 ms before expiry pays the merchant', async () => {
  campus.advanceClock(119_999);

  const response = await decideCharge('approvePayment');

  expect(response).toMatchObject({
    payment: { status: 'approved', reference: charge.reference },
    balanceCents: 2500,
  });
  expect(await getBalances()).toEqual([2500, 2000]);
  expect(await getVoucher(campus, student)).toMatchObject({ spentCents: 2000 });
});

test('an approval that is one cent short commits a decline', async () => {
  await payMerchant(parties, 2501);

  await decideCharge('approvePayment');

  expect(await getPayment(campus, charge)).toMatchObject({
    status: 'declined',
    declineReason: 'insufficient_funds',
  });
  expect(await getBalances()).toEqual([1999, 2501]);
});

test('an approval can spend the whole balance', async () => {
  await payMerchant(parties, 2500);

  await decideCharge('approvePayment');

  expect(await getBalances()).toEqual([0, 4500]);
});

test('an approval is refused once the merchant is suspended', async () => {
  await campus.db.users.doc(merchant.id).update({ status: 'suspended' });

  await expect(decideCharge('approvePayment')).rejects.toMatchObject({ code: 'merchant_inactive' });

  expect(await getBalances()).toEqual([4500, 0]);
});

test("an approval after campus midnight leaves the previous day's voucher unspent", async () => {
  campus.setTime('23:59');
  charge = await chargeStudent(parties, 1000);
  campus.setTime('00:00', '2027-02-17');

  const { payment } = await decideCharge('approvePayment');

  expect(payment).toMatchObject({ status: 'approved', voucherId: null });
  expect(await getVoucher(campus, student, '2027-02-16')).toMatchObject({ spentCents: 0 });
});

test.each([
  ['declinePayment', { status: 'declined', declineReason: 'student_declined' }],
  ['cancelCharge', { status: 'cancelled', declineReason: null }],
])('%s ends the charge without moving money', async (name, expectedOutcome) => {
  await decideCharge(name);

  expect(await getPayment(campus, charge)).toMatchObject(expectedOutcome);
  expect(await getBalances()).toEqual([4500, 0]);
});

test.each(Object.keys(CALLER_ROLES))('%s at exactly 120 s commits the expiry', async (name) => {
  campus.advanceClock(120_000);

  const { payment } = await decideCharge(name);

  expect(payment.status).toBe('expired');
  expect(await getPayment(campus, charge)).toEqual(payment);
  expect(await getBalances()).toEqual([4500, 0]);
});

test.each([
  ['approvePayment', 'approvePayment', 'approved', [2500, 2000]],
  ['declinePayment', 'approvePayment', 'approved', [2500, 2000]],
  ['cancelCharge', 'approvePayment', 'approved', [2500, 2000]],
  ['approvePayment', 'declinePayment', 'declined', [4500, 0]],
  ['approvePayment', 'cancelCharge', 'cancelled', [4500, 0]],
])('%s after %s returns the %s charge', async (name, earlierName, status, expectedBalances) => {
  await decideCharge(earlierName);

  const { payment } = await decideCharge(name);

  expect(payment.status).toBe(status);
  expect(await getBalances()).toEqual(expectedBalances);
});

test.each([
  ['approvePayment', createStudent],
  ['declinePayment', createStudent],
  ['cancelCharge', createMerchant],
])("%s does not find another user's charge", async (name, createAccount) => {
  const otherUser = await createAccount(campus, { balanceCents: 4500 });

  await expect(decideCharge(name, otherUser)).rejects.toMatchObject({ code: 'not_found' });
});
