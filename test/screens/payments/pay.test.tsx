import { act, screen, waitFor } from '@testing-library/react-native';
import { createMerchant, issueQrPayload } from '@/test/fixtures/accounts';
import { createPaymentParties } from '@/test/fixtures/payments';
import { getBalanceCents } from '@/test/fixtures/storedData';
import { pressButton, pressTab, scanCode } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';
import { preparePayment } from '@/test/support/paymentFlows';

let campus, student, merchant, phone;

beforeEach(async () => {
  ({ campus, student, merchant } = await createPaymentParties());
  phone = await launchApp(campus, { account: student });
});

describe('the Pay tab', () => {
  test.each([
    ['an entry code', () => issueQrPayload(campus, student), /^That's a student's entry code/],
    ['an unrelated code', () => 'https://example.com/menu', /^That isn't a Skaftin shop code/],
    [
      "a suspended merchant's code",
      async () => (await createMerchant(campus, { status: 'suspended' })).qrPayload,
      /^This shop can't take Skaftin payments/,
    ],
  ])('says why %s cannot be paid', async (_case, getText, expectedMessage) => {
    await pressTab('Pay');

    await scanCode(phone, await getText());

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('has no camera while it is hidden', async () => {
    await pressTab('Pay');
    await screen.findByTestId('camera-preview');

    await pressTab('Home');

    expect(phone.device.isCameraMounted()).toBe(false);
  });
});

test('one cent above the balance cannot be paid', async () => {
  await preparePayment(phone, merchant.qrPayload, '45.01');

  expect(await screen.findByText('You only have R45.00 in your wallet.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay R45.01' })).toBeDisabled();
});

describe('with R10.50 typed', () => {
  beforeEach(() => preparePayment(phone, merchant.qrPayload, '10.5'));

  async function payWithDroppedResponse() {
    phone.dropNextResponse('createPayment');
    await pressButton('Pay R10.50');
    await screen.findByText('Payment not confirmed yet');
  }

  async function payWithLostRequest() {
    phone.goOffline({ notifyDevice: false });
    await pressButton('Pay R10.50');
    await screen.findByText('Payment not confirmed yet');
    phone.goOnline({ notifyDevice: false });
  }

  test.each([
    ['cancelled', "Confirm it's you to pay."],
    ['no_screen_lock', 'Set a screen lock to pay'],
  ])('sends nothing when authentication answers %s', async (result, expectedText) => {
    phone.device.setAuthenticationResult(result);

    await pressButton('Pay R10.50');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(phone.getCallCount('createPayment')).toBe(0);
  });

  test('pays after the passcode prompt has moved the app to the background', async () => {
    phone.device.setAuthenticationResult('pending');
    await pressButton('Pay R10.50');
    await waitFor(() => expect(phone.device.isAuthenticationPromptOpen()).toBe(true));

    await act(async () => phone.device.moveToBackground());
    await act(async () => phone.device.moveToForeground());
    phone.device.resolveAuthentication('confirmed');

    expect(await screen.findByText('Paid to Kota Corner')).toBeOnTheScreen();
    expect(await getBalanceCents(campus, student)).toBe(3450);
  });

  test('keeps the amount while offline', async () => {
    phone.goOffline();

    await pressButton('Pay R10.50');

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay R10.50' })).toBeEnabled();
  });

  test('debits once when Retry follows a dropped response', async () => {
    await payWithDroppedResponse();

    await pressButton('Retry');

    expect(await screen.findByText('Paid to Kota Corner')).toBeOnTheScreen();
    expect(phone.getCallCount('createPayment')).toBe(2);
    expect(await getBalanceCents(campus, student)).toBe(3450);
  });

  test('shows the receipt when Change amount follows a dropped response', async () => {
    await payWithDroppedResponse();

    await pressButton('Change amount');

    expect(await screen.findByText('Paid to Kota Corner')).toBeOnTheScreen();
  });

  test('returns to the keypad when Change amount follows a lost request', async () => {
    await payWithLostRequest();

    await pressButton('Change amount');

    expect(await screen.findByText(/^That payment didn't go through/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay R10.50' })).toBeEnabled();
  });

  test.each([
    ['dropped response', payWithDroppedResponse, 'Paid to Kota Corner', 3450],
    ['lost request', payWithLostRequest, 'Not paid to Kota Corner', 4500],
  ])(
    'shows the outcome of a %s after a restart, without resending',
    async (_fault, pay, expectedTitle, expectedBalanceCents) => {
      await pay();
      const callCount = phone.getCallCount('createPayment');

      await phone.restart();

      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
      expect(phone.getCallCount('createPayment')).toBe(callCount);
      expect(await getBalanceCents(campus, student)).toBe(expectedBalanceCents);
    },
  );

  test('starts no second payment while the outcome of the first is unknown', async () => {
    await payWithDroppedResponse();
    phone.dropNextResponse('resolvePaymentOutcome');
    await pressButton('Back');
    await screen.findByRole('button', { name: 'Check again', busy: false });
    await pressButton('Later');
    await preparePayment(phone, merchant.qrPayload, '5');

    await pressButton('Pay R5.00');

    expect(await screen.findByText('Your last payment')).toBeOnTheScreen();
    expect(phone.getCallCount('createPayment')).toBe(1);
  });
});
