import { act, screen, waitFor } from '@testing-library/react-native';
import { createMerchant } from '@/test/fixtures/accounts';
import { chargeStudent, createPaymentParties, getPayment } from '@/test/fixtures/payments';
import { getBalanceCents } from '@/test/fixtures/storedData';
import { pressButton } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

let parties, campus, student, merchant;

beforeEach(async () => {
  parties = await createPaymentParties();
  ({ campus, student, merchant } = parties);
});

test('a charge that arrives over the entry code can be declined', async () => {
  await launchApp(campus, { account: student });
  await pressButton('Show entry code');
  const charge = await chargeStudent(parties, 2200);

  await pressButton('Decline');

  expect(await screen.findByText('You declined this charge')).toBeOnTheScreen();
  expect(await getPayment(campus, charge)).toMatchObject({ declineReason: 'student_declined' });
});

describe('with a charge pending when the app opens', () => {
  let charge, phone;

  beforeEach(async () => {
    charge = await chargeStudent(parties, 2200);
    phone = await launchApp(campus, { account: student });
    await screen.findByText('Kota Corner is charging you');
  });

  async function openPromptWithSecondCharge() {
    const otherMerchant = await createMerchant(campus, { shopName: 'Library Café' });
    await chargeStudent({ ...parties, merchant: otherMerchant }, 1000);
    phone.device.setAuthenticationResult('pending');
    await pressButton('Approve');
  }

  test('only the displayed charge is paid, and the second one follows it', async () => {
    await openPromptWithSecondCharge();

    phone.device.resolveAuthentication('confirmed');
    await screen.findByText('Paid to Kota Corner');
    await pressButton('Done');

    expect(await screen.findByText('Library Café is charging you')).toBeOnTheScreen();
    expect(await getBalanceCents(campus, student)).toBe(2300);
  });

  test('a charge cancelled during authentication is not replaced by the second one', async () => {
    await openPromptWithSecondCharge();
    await campus.call(merchant, 'cancelCharge', { paymentId: charge.id });
    await screen.findByText('Kota Corner cancelled this charge');
    const call = jest.spyOn(phone.services.callables, 'call');

    phone.device.resolveAuthentication('confirmed');

    await waitFor(() =>
      expect(call).toHaveBeenCalledWith(
        'approvePayment',
        expect.objectContaining({ paymentId: charge.id }),
      ),
    );
    expect(screen.queryByText('Library Café is charging you')).not.toBeOnTheScreen();
  });

  test('a charge postponed without a connection returns on reconnect', async () => {
    phone.goOffline({ notifyDevice: false });
    await pressButton('Approve');
    await pressButton('Later');
    phone.goOffline();
    expect(screen.queryByTestId('charge-sheet')).not.toBeOnTheScreen();

    phone.goOnline();

    expect(await screen.findByTestId('charge-sheet')).toBeOnTheScreen();
  });

  test('the charge expires after 120 s', async () => {
    campus.advanceClock(121_000);

    await act(async () => phone.device.moveToForeground());

    expect(await screen.findByText('Charge expired')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
  });

  test('an unanswered approval that committed reads as paid after a late restart', async () => {
    phone.goOffline({ notifyDevice: false });
    await pressButton('Approve');
    await screen.findByText('Payment not confirmed yet');
    await campus.call(student, 'approvePayment', { paymentId: charge.id });
    campus.advanceClock(300_000);

    await phone.restart();
    phone.goOnline({ notifyDevice: false });

    expect(await screen.findByText('Paid to Kota Corner')).toBeOnTheScreen();
    expect(phone.getCallCount('approvePayment')).toBe(0);
  });
});
