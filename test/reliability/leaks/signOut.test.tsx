import { screen, waitFor } from '@testing-library/react-native';
import { createStudent } from '@/test/fixtures/accounts';
import { createPaymentParties, payMerchant } from '@/test/fixtures/payments';
import { submitSignIn } from '@/test/support/accountForms';
import { pressButton, pressTab } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

const PREVIOUS_USER_TEXT = /Lerato|Mokoena|Kota Corner|R32\.66|R12\.34/;

let campus, previousUser, phone;

function getStoredText() {
  return JSON.stringify([...phone.device.storedItems]);
}

function waitForSavedHistory() {
  return waitFor(() => expect(getStoredText()).toMatch(/historyPage.*Kota Corner/));
}

beforeEach(async () => {
  const parties = await createPaymentParties();
  await payMerchant(parties, 1234);
  ({ campus, student: previousUser } = parties);
  phone = await launchApp(campus, { account: previousUser });
  await screen.findByText('R32.66');
  await pressTab('History');
  await waitForSavedHistory();
  await pressTab('Profile');
});

test.each([
  ['online', () => phone.goOnline()],
  ['offline', () => phone.goOffline()],
])("signing out %s removes the user's data from the phone", async (_state, setConnection) => {
  setConnection();

  await pressButton('Sign out');

  await screen.findByRole('button', { name: 'Create an account' });
  await waitFor(() => expect(getStoredText()).toBe('[]'));
  expect(await phone.services.signInFlags.getLastUserId()).toBeNull();
});

test('the next user sees nothing of the previous one', async () => {
  const nextUser = await createStudent(campus, { name: 'Sipho Ndlovu' });
  await pressButton('Sign out');

  await submitSignIn(nextUser.email, nextUser.password);

  expect(await screen.findByText('R0.00')).toBeOnTheScreen();
  // Offline, History can render only what the phone still holds.
  phone.goOffline();
  await pressTab('History');
  expect(screen.queryAllByText(PREVIOUS_USER_TEXT, { includeHiddenElements: true })).toEqual([]);
  expect(getStoredText()).not.toContain(previousUser.id);
});
