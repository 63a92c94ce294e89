import { act, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createPaymentParties, payMerchant } from '@/test/fixtures/payments';
import { getBalanceCents } from '@/test/fixtures/storedData';
import { pressButton, pressElement, typeAmount } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

/** Opens the Home of a merchant who has received R30.00 from Lerato Mokoena. */
async function launchMerchantHome() {
  const parties = await createPaymentParties();
  const payment = await payMerchant(parties, 3000);
  const phone = await launchApp(parties.campus, { account: parties.merchant });
  await screen.findByTestId('recent-payments');
  await screen.findByText('Today R30.00 from 1 payment');
  return { ...parties, payment, phone };
}

test('a payment from before the app started raises no alert', async () => {
  const { phone } = await launchMerchantHome();

  expect(screen.queryByText('R30.00 received')).toBeNull();
  expect(phone.device.playedSounds).toEqual([]);
});

test("a new payment updates today's takings and the list", async () => {
  const parties = await launchMerchantHome();

  await payMerchant(parties, 1250);

  expect(await screen.findByText('Today R42.50 from 2 payments')).toBeOnTheScreen();
  expect(
    await within(screen.getByTestId('recent-payments')).findByText('+R12.50'),
  ).toBeOnTheScreen();
});

test('a new payment is shown, announced and sounded over another screen', async () => {
  const { phone, ...parties } = await launchMerchantHome();
  await pressButton(/^Your shop code/);

  const { reference } = await payMerchant(parties, 1250);

  expect(await screen.findByText('R12.50 received')).toBeOnTheScreen();
  await waitFor(() => expect(phone.device.playedSounds).toEqual(['paymentReceived']));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    `R12.50 received from Lerato M., reference ${reference}`,
  );
});

test('a muted alert vibrates without a sound', async () => {
  const { phone, ...parties } = await launchMerchantHome();
  await pressElement('switch', 'Payment sound');

  await payMerchant(parties, 1250);

  await waitFor(() => expect(phone.device.playedHaptics).toEqual(['success']));
  expect(phone.device.playedSounds).toEqual([]);
});

test("today's takings restart at campus midnight while Home is open", async () => {
  const { campus, phone } = await launchMerchantHome();

  campus.setTime('23:59:57');
  await act(async () => phone.device.moveToForeground());

  expect(await screen.findByText('No takings yet today')).toBeOnTheScreen();
});

test('an offline start shows the saved balance and payments', async () => {
  const { phone } = await launchMerchantHome();
  await screen.findByText('R30.00');
  phone.goOffline();

  await phone.restart();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByTestId('balance-card')).toHaveTextContent(/last updated .*R30\.00/);
  expect(screen.getByText('+R30.00')).toBeOnTheScreen();
});

test('the shop code keeps the display awake', async () => {
  const { phone } = await launchMerchantHome();

  await pressButton(/^Your shop code/);

  await waitFor(() => expect(phone.device.isKeptAwake()).toBe(true));
});

test("Print poster prints the shop's name", async () => {
  const { phone } = await launchMerchantHome();
  await pressButton(/^Your shop code/);

  await pressButton('Print poster');

  await waitFor(() =>
    expect(phone.device.printedHtml).toEqual([expect.stringContaining('>Kota Corner</h1>')]),
  );
});

test("Share statement shares the month's file", async () => {
  const { phone } = await launchMerchantHome();
  await pressButton(/^Monthly statement/);

  await pressButton('Share statement');

  await waitFor(() =>
    expect(phone.device.sharedFiles).toEqual([
      {
        name: 'skaftin-statement-2027-02.csv',
        mimeType: 'text/csv',
        text: expect.stringContaining('Closing balance,,,,30.00'),
      },
    ]),
  );
});

describe('refunding a recent payment', () => {
  async function launchRefund() {
    const fixture = await launchMerchantHome();
    await pressButton(/^Lerato M\./);
    await pressButton('Refund');
    return fixture;
  }

  test('returns part of it to the student', async () => {
    const { campus, student } = await launchRefund();

    await typeAmount('10');
    await pressButton('Refund R10.00');
    await pressButton('Confirm refund');

    expect(await screen.findByText('Refunded to Lerato M.')).toBeOnTheScreen();
    expect(await getBalanceCents(campus, student)).toBe(2500);
  });

  test('is disabled for more than was paid', async () => {
    await launchRefund();

    await typeAmount('31');

    expect(screen.getByText("That's more than is left to refund.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Refund R31.00' })).toBeDisabled();
  });

  test('reports no connection as soon as it opens offline', async () => {
    const { phone } = await launchMerchantHome();
    await act(async () => phone.goOffline());
    await pressButton(/^Lerato M\./);

    await pressButton('Refund');

    await screen.findByRole('heading', { name: 'Refund' });
    expect(screen.getByText('No connection, try again')).toBeOnTheScreen();
  });

  test('in full shows its result when retried after a lost response', async () => {
    const { campus, student, phone } = await launchRefund();
    await pressButton('Full amount · R30.00');
    await pressButton('Refund R30.00');
    phone.dropNextResponse('refundPayment');
    await pressButton('Confirm refund');

    await pressButton('Retry');

    expect(await screen.findByText('Refunded to Lerato M.')).toBeOnTheScreen();
    expect(await getBalanceCents(campus, student)).toBe(4500);
  });
});
