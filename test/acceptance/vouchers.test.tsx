import { screen } from '@testing-library/react-native';
import { createPaymentParties, payMerchant } from '@/test/fixtures/payments';
import { getBalanceCents, getVoucher } from '@/test/fixtures/storedData';
import { findTextIn, launchStudent } from '@/test/support/admissionScreens';
import { pressButton, pressTab } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

test('check 3: a requested voucher makes the balance R45.00 and shows in History', async () => {
  await launchStudent();

  await pressButton('Request voucher · R45.00');

  expect(await findTextIn('balance-card', 'R45.00')).toBeOnTheScreen();
  await pressTab('History');
  expect(await findTextIn('history-list', '+R45.00')).toBeOnTheScreen();
});

test('check 4: after the cut-off, Request voucher is disabled and the cut-off message shows', async () => {
  const { campus, student } = await createPaymentParties();
  campus.setTime('10:01');

  await launchApp(campus, { account: student });

  expect(await screen.findByRole('button', { name: 'Request voucher' })).toBeDisabled();
  expect(screen.getByText("Today's 10:00 cut-off has passed.")).toBeOnTheScreen();
});

test('check 5: cancelling an unspent voucher returns the balance to R0.00', async () => {
  const { campus, student } = await createPaymentParties();
  await launchApp(campus, { account: student });

  await pressButton('Cancel voucher');
  await pressButton('Yes, cancel it');

  expect(await findTextIn('voucher-card', 'Cancelled')).toBeOnTheScreen();
  expect(await findTextIn('balance-card', 'R0.00')).toBeOnTheScreen();
  expect(await getVoucher(campus, student)).toMatchObject({ status: 'cancelled' });
});

test('check 6: a voucher with R10 spent cannot be cancelled', async () => {
  const { campus, student, merchant } = await createPaymentParties();
  await payMerchant({ campus, student, merchant }, 1000);

  await launchApp(campus, { account: student });

  expect(
    await screen.findByText("You've spent some of it, so it can't be cancelled."),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel voucher' })).toBeNull();
  await expect(campus.call(student, 'cancelVoucher')).rejects.toMatchObject({
    code: 'partly_spent',
  });
  expect(await getBalanceCents(campus, student)).toBe(3500);
});
