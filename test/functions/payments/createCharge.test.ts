import { createMerchant, createRosterRow, issueQrPayload } from '@/test/fixtures/accounts';
import { chargeStudent, createPaymentParties } from '@/test/fixtures/payments';
import { getBalanceCents } from '@/test/fixtures/storedData';

let parties, campus, student, merchant;

beforeEach(async () => {
  parties = await createPaymentParties({ isClockFrozen: true });
  ({ campus, student, merchant } = parties);
});

function createCharge(method, text) {
  return campus.call(merchant, 'createCharge', { amountCents: 2000, student: { method, text } });
}

test.each([
  ['qr', () => issueQrPayload(campus, student)],
  ['card', () => student.cardCode],
  ['studentNumber', () => student.studentNumber.toLowerCase()],
])('identifies the student by %s', async (method, getText) => {
  const response = await createCharge(method, await getText());

  expect(response).toEqual({
    payment: expect.objectContaining({
      status: 'pending',
      initiator: 'merchant',
      amountCents: 2000,
      studentId: student.id,
      studentName: 'Lerato M.',
      expiresAt: campus.clock.getNow() + 120_000,
    }),
  });
});

test('refuses an entry code that is exactly 30 s old', async () => {
  const payload = await issueQrPayload(campus, student);
  campus.advanceClock(30_000);

  await expect(createCharge('qr', payload)).rejects.toMatchObject({ code: 'expired_code' });
});

test('refuses the card of a student who has not registered', async () => {
  const { cardCode } = await createRosterRow(campus);

  await expect(createCharge('card', cardCode)).rejects.toMatchObject({
    code: 'student_not_registered',
  });
});

test('refuses a suspended student', async () => {
  await campus.db.users.doc(student.id).update({ status: 'suspended' });

  await expect(chargeStudent(parties, 2000)).rejects.toMatchObject({ code: 'student_inactive' });
});

test('accepts an amount above the balance and moves no money', async () => {
  const charge = await chargeStudent(parties, 4501);

  expect(charge.status).toBe('pending');
  expect(await getBalanceCents(campus, student)).toBe(4500);
});

describe('with an earlier charge to the same student', () => {
  let paymentId;

  beforeEach(async () => {
    paymentId = (await chargeStudent(parties, 2000)).id;
  });

  test('refuses until that charge is 120 s old', async () => {
    campus.advanceClock(119_999);

    await expect(chargeStudent(parties, 500)).rejects.toMatchObject({
      code: 'charge_already_pending',
    });
  });

  test('accepts at exactly 120 s, before the expiry job has run', async () => {
    campus.advanceClock(120_000);

    expect(await chargeStudent(parties, 500)).toMatchObject({ status: 'pending' });
  });

  test.each([
    ['approvePayment', 'student'],
    ['declinePayment', 'student'],
    ['cancelCharge', 'merchant'],
  ])('accepts after %s', async (name, role) => {
    await campus.call(parties[role], name, { paymentId });

    expect(await chargeStudent(parties, 500)).toMatchObject({ status: 'pending' });
  });

  test("accepts another merchant's charge", async () => {
    const otherMerchant = await createMerchant(campus);

    const charge = await chargeStudent({ ...parties, merchant: otherMerchant }, 500);

    expect(charge.status).toBe('pending');
  });

  test("cancelling it once overdue leaves its successor's lock in place", async () => {
    campus.advanceClock(120_000);
    await chargeStudent(parties, 500);
    await campus.call(merchant, 'cancelCharge', { paymentId });

    await expect(chargeStudent(parties, 700)).rejects.toMatchObject({
      code: 'charge_already_pending',
    });
  });
});
