import { screen } from '@testing-library/react-native';
import { createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { payMerchant } from '@/test/fixtures/payments';
import { getBalanceCents } from '@/test/fixtures/storedData';
import { createMerchantWithBankAccount, requestWithdrawal } from '@/test/fixtures/withdrawals';
import { pressButton, typeAmount } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

let campus, merchant, phone;

/** The merchant holds R300.00, of which Lerato Mokoena paid R100.00. */
beforeEach(async () => {
  campus = await createCampus();
  merchant = await createMerchantWithBankAccount(campus);
  const student = await createStudent(campus, { balanceCents: 10_000 });
  await payMerchant({ campus, student, merchant }, 10_000);
  phone = await launchApp(campus, { account: merchant });
});

async function openRefund() {
  await pressButton(/^Lerato M\./);
  await pressButton('Refund');
}

function openWithdraw() {
  return pressButton('Withdraw');
}

async function sendAmount(amountText) {
  await typeAmount(amountText);
  await pressButton(/^(Refund|Withdraw) R/);
  await pressButton(/^Confirm/);
}

test.each([
  ['refundPayment', openRefund, 'Refunded to Lerato M.'],
  ['requestWithdrawal', openWithdraw, 'Withdrawal requested'],
])(
  '%s debits once when Retry follows a dropped response and a restart',
  async (name, openScreen, expectedTitle) => {
    await openScreen();
    phone.dropNextResponse(name);
    await sendAmount('50');
    await screen.findByText(/not confirmed yet$/);
    await phone.restart();
    await openScreen();

    await pressButton('Retry');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(await getBalanceCents(campus, merchant)).toBe(25_000);
  },
);

test('an unanswered amount that is entered again can only be retried', async () => {
  await openWithdraw();
  phone.dropNextResponse('requestWithdrawal');
  await sendAmount('50');
  await pressButton('Change amount');
  await screen.findByText('Your earlier R50.00 may have gone through. Check History first.');

  await pressButton('Withdraw R50.00');

  expect(await screen.findByText('Withdrawal not confirmed yet')).toBeOnTheScreen();
});

test('a refused retry returns to the keypad with the reason', async () => {
  await openWithdraw();
  await screen.findByText('Use full balance · R300.00');
  phone.goOffline({ notifyDevice: false });
  await sendAmount('50');
  await screen.findByText('Withdrawal not confirmed yet');
  await requestWithdrawal(campus, merchant, 29_000);
  phone.goOnline({ notifyDevice: false });

  await pressButton('Retry');

  expect(await screen.findByText('You only have R10.00 in your wallet.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Withdraw R50.00' })).toBeOnTheScreen();
});

test('a request that is stopped while offline keeps its confirmation open', async () => {
  await openWithdraw();
  await screen.findByText('Use full balance · R300.00');
  phone.goOffline();

  await sendAmount('50');

  expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
  expect(screen.getByText('Withdraw R50.00?')).toBeOnTheScreen();
});
