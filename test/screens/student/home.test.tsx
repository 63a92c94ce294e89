import { screen } from '@testing-library/react-native';
import { createMerchant } from '@/test/fixtures/accounts';
import { admitStudent, RECESS } from '@/test/fixtures/admissions';
import { payMerchant } from '@/test/fixtures/payments';
import { findTextIn, launchStudent, synchroniseClock } from '@/test/support/admissionScreens';
import { pressButton } from '@/test/support/interactions';

const REQUEST_LABEL = 'Request voucher · R45.00';

test('the cut-off disables the request while Home is open', async () => {
  const { campus, phone } = await launchStudent();
  await screen.findByText(/^2h 1\dm left$/);

  campus.setTime('09:59:59');
  await synchroniseClock(phone);

  expect(await screen.findByText("Today's 10:00 cut-off has passed.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request voucher' })).toBeDisabled();
});

test("today's meals mark the eaten meal and the meal outside the plan", async () => {
  const parties = await launchStudent({ student: { diningPlanId: 'breakfast-and-dinner' } });

  await admitStudent(parties, 'breakfast');

  expect(await screen.findByText(/^Eaten 07:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('Not in plan')).toBeOnTheScreen();
  expect(screen.getByText('17:30–20:00')).toBeOnTheScreen();
});

test("after campus midnight, yesterday's saved voucher and admission are hidden before any new data arrives", async () => {
  const { phone, ...parties } = await launchStudent();
  await parties.campus.call(parties.student, 'requestVoucher');
  await admitStudent(parties, 'breakfast');
  await screen.findByText('Active');
  await screen.findByText(/^Eaten/);
  jest.spyOn(phone.services.vouchers, 'subscribeToVoucher').mockImplementation();
  jest.spyOn(phone.services.admissions, 'subscribeToAdmissions').mockImplementation();

  parties.campus.setTime('23:59:59');
  await synchroniseClock(phone);

  expect(await screen.findByText('Wednesday 17 February')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: REQUEST_LABEL })).toBeEnabled();
  expect(screen.queryByText(/^Eaten/)).toBeNull();
});

test('an unlinked student sees R0.00 and is sent to the residence office', async () => {
  await launchStudent({ student: { isLinked: false } });

  expect(await screen.findByText(/^Contact the residence office/)).toBeOnTheScreen();
  expect(await findTextIn('balance-card', 'R0.00')).toBeOnTheScreen();
});

test('a closed date says when meals resume and offers no voucher', async () => {
  await launchStudent({ settings: { closedRanges: [RECESS] } });

  expect(await screen.findByText('Meals resume on Monday 22 February.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Request voucher/ })).toBeNull();
});

test.each([
  ['2027-02-21', 1, 0],
  ['2027-02-22', 1, 1],
  ['2027-02-22', null, 0],
])(
  'on %s with monthEndExpiryEnabledAt %s, Home has %i expiry notices',
  async (date, monthEndExpiryEnabledAt, expectedCount) => {
    await launchStudent({ date, settings: { monthEndExpiryEnabledAt } });

    await screen.findByTestId('voucher-card');

    expect(screen.queryAllByText('Spend your balance by 28 February')).toHaveLength(expectedCount);
  },
);

test('a cold start with no network shows the saved balance and when it was updated', async () => {
  const { phone } = await launchStudent({ student: { balanceCents: 1250 } });
  await screen.findByTestId('voucher-card');
  await findTextIn('balance-card', 'R12.50');
  phone.goOffline();

  await phone.restart();

  expect(await screen.findByText(/^Wallet balance · last updated 07:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('R12.50')).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('a request with no network answers "No connection, try again"', async () => {
  const { phone } = await launchStudent();
  await screen.findByTestId('voucher-card');
  phone.goOffline();

  await pressButton(REQUEST_LABEL);

  expect(await findTextIn('voucher-card', 'No connection, try again')).toBeOnTheScreen();
});

test('a student can request again after a lost response and a cancellation', async () => {
  const { campus, student, phone } = await launchStudent();
  phone.dropNextResponse('requestVoucher');
  await pressButton(REQUEST_LABEL);
  await findTextIn('voucher-card', 'Active');
  await campus.call(student, 'cancelVoucher');

  await pressButton(REQUEST_LABEL);

  expect(await findTextIn('voucher-card', 'Active')).toBeOnTheScreen();
});

test('the latest entry changes from a payment to a newer voucher', async () => {
  const { campus, student } = await launchStudent({ student: { balanceCents: 2000 } });
  await payMerchant({ campus, student, merchant: await createMerchant(campus) }, 1500);
  await findTextIn('latest-entry', 'Kota Corner');

  await campus.call(student, 'requestVoucher');

  expect(await findTextIn('latest-entry', '+R45.00')).toBeOnTheScreen();
  expect(screen.queryByText('Kota Corner')).toBeNull();
});
