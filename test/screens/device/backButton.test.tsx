import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createCampus } from '@/test/fixtures/campus';
import { createPaymentParties, payMerchant } from '@/test/fixtures/payments';
import { createMerchantWithBankAccount } from '@/test/fixtures/withdrawals';
import { pressButton, scanCode, typeAmount } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';
import { prepareCharge, preparePayment } from '@/test/support/paymentFlows';

// Gives the iOS preset the same event, which stands in for a swipe back.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function launchPayment() {
  const { campus, student, merchant } = await createPaymentParties();
  const phone = await launchApp(campus, { account: student });
  await preparePayment(phone, merchant.qrPayload, '5');
  return { phone, merchant };
}

test('Back from a receipt opens Home, also after an earlier payment', async () => {
  const { phone, merchant } = await launchPayment();
  await pressButton('Pay R5.00');
  await pressButton('Done');
  await preparePayment(phone, merchant.qrPayload, '6');
  await pressButton('Pay R6.00');
  await screen.findByText('Paid to Kota Corner');

  await pressHardwareBack();

  expect(await screen.findByText('Wallet balance')).toBeOnTheScreen();
  expect(screen.queryByText('Paid to Kota Corner', { includeHiddenElements: true })).toBeNull();
  expect(phone.device.isCameraMounted()).toBe(false);
});

test('Back does not leave a payment that is in progress', async () => {
  const { device } = (await launchPayment()).phone;
  device.setAuthenticationResult('pending');
  await pressButton('Pay R5.00');
  await waitFor(() => expect(device.isAuthenticationPromptOpen()).toBe(true));

  await pressHardwareBack();

  device.resolveAuthentication('confirmed');
  expect(await screen.findByText('Paid to Kota Corner')).toBeOnTheScreen();
});

test('Back from a sent charge opens Home', async () => {
  const { campus, student, merchant } = await createPaymentParties();
  const phone = await launchApp(campus, { account: merchant });
  await prepareCharge(phone, '5');
  await scanCode(phone, student.cardCode);
  await screen.findByText('Waiting for Lerato M.');

  await pressHardwareBack();

  expect(await screen.findByText('Wallet balance')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting for Lerato M.', { includeHiddenElements: true })).toBeNull();
});

test('Back from a completed refund opens Home', async () => {
  const parties = await createPaymentParties();
  await payMerchant(parties, 3000);
  await launchApp(parties.campus, { account: parties.merchant });
  await pressButton(/^Lerato M\./);
  await pressButton('Refund');
  await typeAmount('5');
  await pressButton('Refund R5.00');
  await pressButton('Confirm refund');
  await screen.findByText('Refunded to Lerato M.');

  await pressHardwareBack();

  expect(await screen.findByText('Wallet balance')).toBeOnTheScreen();
  expect(screen.queryByText('Refunded to Lerato M.', { includeHiddenElements: true })).toBeNull();
});

test('Back from a completed withdrawal opens Home', async () => {
  const campus = await createCampus();
  await launchApp(campus, { account: await createMerchantWithBankAccount(campus) });
  await pressButton('Withdraw');
  await typeAmount('50');
  await pressButton('Withdraw R50.00');
  await pressButton('Confirm withdrawal');
  await screen.findByText('Withdrawal requested');

  await pressHardwareBack();

  expect(await screen.findByText('Wallet balance')).toBeOnTheScreen();
  expect(screen.queryByText('Withdrawal requested', { includeHiddenElements: true })).toBeNull();
});
