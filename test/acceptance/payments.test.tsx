import { screen, within } from '@testing-library/react-native';
import { createMerchant, createStudent } from '../fixtures/accounts';
import { createCampus } from '../fixtures/campus';
import { createPaymentParties } from '../fixtures/payments';
import { getBalanceCents, getVoucher } from '../fixtures/storedData';
import { pressButton, scanCode } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { prepareCharge, preparePayment } from '../support/paymentFlows';

test('check 9: a student holding R45 pays a merchant R30', async () => {
  const { campus, student, merchant } = await createPaymentParties();
  const phone = await launchApp(campus, { account: student });
  await preparePayment(phone, merchant.qrPayload, '30');

  await pressButton('Pay R30.00');

  const receipt = within(await screen.findByTestId('receipt'));
  expect(receipt.getByText('Paid to Kota Corner')).toBeOnTheScreen();
  expect(receipt.getByText('R15.00')).toBeOnTheScreen();
  expect(phone.device.authenticationPrompts).toEqual(['Pay R30.00 to Kota Corner']);
  expect(await getBalanceCents(campus, student)).toBe(1500);
  expect(await getBalanceCents(campus, merchant)).toBe(3000);
  expect(await getVoucher(campus, student)).toMatchObject({ spentCents: 3000 });
});

test('check 10: an approved charge above the balance is declined and moves no money', async () => {
  const campus = await createCampus();
  const student = await createStudent(campus, { balanceCents: 1500 });
  const merchant = await createMerchant(campus);
  const merchantPhone = await launchApp(campus, { account: merchant });
  await prepareCharge(merchantPhone, '20');
  await scanCode(merchantPhone, student.cardCode);
  const studentPhone = await launchApp(campus, { account: student });

  await pressButton('Approve', studentPhone.screen);

  expect(
    await studentPhone.screen.findByText(/^You don't have enough to pay Kota Corner/),
  ).toBeTruthy();
  expect(
    await merchantPhone.screen.findByText("Lerato M. doesn't have enough in their wallet."),
  ).toBeTruthy();
  expect(await getBalanceCents(campus, student)).toBe(1500);
  expect(await getBalanceCents(campus, merchant)).toBe(0);
});
