import { act, screen, within } from '@testing-library/react-native';
import { createStudent, issueQrPayload } from '@/test/fixtures/accounts';
import { chargeStudent, createPaymentParties, getPayment } from '@/test/fixtures/payments';
import { pressButton, scanCode, typeInto } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';
import { prepareCharge } from '@/test/support/paymentFlows';

let parties, campus, student, phone;

beforeEach(async () => {
  parties = await createPaymentParties();
  ({ campus, student } = parties);
  phone = await launchApp(campus, { account: parties.merchant });
});

async function getPayments() {
  return (await campus.db.payments.get()).docs.map((document) => document.data());
}

test("a charge by entry code turns into a receipt on the student's approval", async () => {
  await prepareCharge(phone, '20');
  await scanCode(phone, await issueQrPayload(campus, student));
  await screen.findByText('Waiting for Lerato M.');
  const [{ id: paymentId, reference }] = await getPayments();

  await campus.call(student, 'approvePayment', { paymentId });

  const outcome = within(await screen.findByTestId('charge-outcome'));
  expect(outcome.getByText('Paid by Lerato M.')).toBeOnTheScreen();
  expect(outcome.getByText(reference)).toBeOnTheScreen();
});

test('a typed student number creates a charge', async () => {
  await prepareCharge(phone, '20');
  await pressButton('Type student number');
  await typeInto('Student number', student.studentNumber);

  await pressButton('Send charge');

  expect(await screen.findByText('Waiting for Lerato M.')).toBeOnTheScreen();
});

test('several pending charges open from one row', async () => {
  await chargeStudent(parties, 2000);
  await chargeStudent(
    { ...parties, student: await createStudent(campus, { name: 'Aisha Patel' }) },
    900,
  );
  await pressButton('Charge');
  await pressButton(/^2 waiting charges/);

  await pressButton(/^Aisha P\./);

  expect(await screen.findByText('Waiting for Aisha P.')).toBeOnTheScreen();
});

test('a pending charge can be cancelled', async () => {
  await chargeStudent(parties, 2000);
  await pressButton('Charge');
  await pressButton(/^Lerato M\., Not paid yet/);

  await pressButton('Cancel charge');

  expect(await screen.findByText('Charge cancelled')).toBeOnTheScreen();
  expect(await getPayments()).toMatchObject([{ status: 'cancelled', amountCents: 2000 }]);
});

test('Retry after a dropped response opens the charge that was created', async () => {
  await prepareCharge(phone, '20');
  phone.dropNextResponse('createCharge');
  await scanCode(phone, student.cardCode);

  await pressButton('Retry');

  expect(await screen.findByText('Waiting for Lerato M.')).toBeOnTheScreen();
  expect(await getPayments()).toHaveLength(1);
});

test('an expiry is confirmed by the server before it is shown', async () => {
  const charge = await chargeStudent(parties, 2000);
  await pressButton('Charge');
  await pressButton(/^Lerato M\., Not paid yet/);
  campus.advanceClock(121_000);

  await act(async () => phone.device.moveToForeground());

  expect(await screen.findByText('Charge expired')).toBeOnTheScreen();
  expect(await getPayment(campus, charge)).toMatchObject({ status: 'expired' });
});
