import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, SectionList } from 'react-native';
import { createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { postCredits } from '@/test/fixtures/history';
import { createPaymentParties, payMerchant } from '@/test/fixtures/payments';
import { getLedgerEntries } from '@/test/fixtures/storedData';
import { findTextIn } from '@/test/support/admissionScreens';
import { pressButton, pressTab } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

async function launchHistory(campus, account) {
  const phone = await launchApp(campus, { account });
  await pressTab('History');
  return phone;
}

function getList() {
  return screen.getByTestId('history-list');
}

test('a new payment appears without a refresh', async () => {
  const parties = await createPaymentParties();
  await launchHistory(parties.campus, parties.student);
  await findTextIn('history-list', '+R45.00');

  await payMerchant(parties, 3000);

  expect(await findTextIn('history-list', '−R30.00')).toBeOnTheScreen();
});

test("a merchant's new payment appears with the student's name", async () => {
  const parties = await createPaymentParties();
  await payMerchant(parties, 1000);
  await launchHistory(parties.campus, parties.merchant);
  await findTextIn('history-list', 'Lerato M.');
  const student = await createStudent(parties.campus, {
    name: 'Sipho Zulu',
    balanceCents: 500,
  });

  await payMerchant({ ...parties, student }, 500);

  expect(await findTextIn('history-list', 'Sipho Z.')).toBeOnTheScreen();
  expect(within(getList()).getByText('Lerato M.')).toBeOnTheScreen();
});

test('returning to the foreground reports no connection error', async () => {
  const parties = await createPaymentParties();
  const phone = await launchHistory(parties.campus, parties.student);
  await findTextIn('history-list', '+R45.00');
  AccessibilityInfo.announceForAccessibility.mockClear();

  await act(async () => phone.device.moveToForeground());

  await payMerchant(parties, 3000);
  await findTextIn('history-list', '−R30.00');
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('entries are grouped by campus date, newest first', async () => {
  const parties = await createPaymentParties({ date: '2027-02-15' });
  parties.campus.setTime('00:05', '2027-02-16');
  await payMerchant(parties, 3000);

  await launchHistory(parties.campus, parties.student);

  const texts = await within(getList()).findAllByText(/^(Today|Yesterday|.R\d+\.00)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'Today',
    '−R30.00',
    'Yesterday',
    '+R45.00',
  ]);
});

test('the Payments filter finds a payment that is older than the first page', async () => {
  const parties = await createPaymentParties();
  await payMerchant(parties, 3000);
  await postCredits(parties.campus, parties.student, { entryCount: 30, intervalMs: 0 });
  await launchHistory(parties.campus, parties.student);

  await pressButton('Payments');

  expect(await findTextIn('history-list', '−R30.00')).toBeOnTheScreen();
  expect(within(getList()).queryByText('Lunch voucher')).toBeNull();
});

test('the end of the list loads the next page, also when entries share a timestamp', async () => {
  const campus = await createCampus();
  const student = await createStudent(campus);
  await postCredits(campus, student, { entryCount: 45, intervalMs: 0 });
  await launchHistory(campus, student);
  await findTextIn('history-list', 'Today');
  const getEntries = () => screen.UNSAFE_getByType(SectionList).props.sections[0].data;
  expect(getEntries()).toHaveLength(30);

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getEntries()).toHaveLength(45));
  expect(new Set(getEntries().map(({ id }) => id)).size).toBe(45);
});

test('a cold start with no network shows the saved page and when it was updated', async () => {
  const { campus, student } = await createPaymentParties();
  const phone = await launchHistory(campus, student);
  await findTextIn('history-list', '+R45.00');
  phone.goOffline();
  await phone.restart();

  await pressTab('History');

  expect(await screen.findByText(/^You're offline · last updated 07:\d\d$/)).toBeOnTheScreen();
  expect(within(getList()).getByText('+R45.00')).toBeOnTheScreen();
});

test('a page from the local cache is a connection error, not an empty page', async () => {
  const { campus, student } = await createPaymentParties();
  const phone = await launchHistory(campus, student);
  await findTextIn('history-list', '+R45.00');
  const [entry] = await getLedgerEntries(campus, student);
  phone.goOffline({ notifyDevice: false });

  const page = phone.services.history.fetchNextPage({ walletId: student.id, kinds: null }, entry);

  await expect(page).rejects.toMatchObject({ name: 'ConnectionError' });
});

describe("a merchant's payment", () => {
  async function openPaymentDetails() {
    const parties = await createPaymentParties();
    const payment = await payMerchant(parties, 3000);
    await launchHistory(parties.campus, parties.merchant);
    await pressButton(/^Lerato M\., Payment/, within(getList()));
    return payment;
  }

  test('shows its amount and reference in the details', async () => {
    const { reference } = await openPaymentDetails();

    expect(await findTextIn('entry-details', reference)).toBeOnTheScreen();
    expect(await findTextIn('entry-details', '+R30.00')).toBeOnTheScreen();
  });

  test('opens Refund for that payment', async () => {
    const { reference } = await openPaymentDetails();

    await pressButton('Refund');

    expect(await screen.findByRole('heading', { name: /^Refund/ })).toBeOnTheScreen();
    expect(await screen.findByText(new RegExp(reference))).toBeOnTheScreen();
  });
});
