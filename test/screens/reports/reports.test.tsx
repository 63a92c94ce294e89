import { screen, waitFor } from '@testing-library/react-native';
import { reconcileWallets } from '@/functions/src/ledger/reconciliation';
import { createAdmin } from '@/test/fixtures/accounts';
import { createPaymentParties, payMerchant } from '@/test/fixtures/payments';
import {
  createCampusWithAdmin,
  deleteCampusLists,
  overwriteBalance,
  setAdmissionCounts,
} from '@/test/fixtures/reports';
import { pressButton } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

async function launchAsAdmin(campus) {
  return launchApp(campus, { account: await createAdmin(campus) });
}

test("Home shows today's vouchers and their value", async () => {
  const { campus } = await createPaymentParties();

  await launchAsAdmin(campus);

  expect(
    await screen.findByRole('button', { name: 'Vouchers today, 1, R45.00' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Today: 1 voucher')).toBeOnTheScreen();
});

test('selecting meals charts the admissions of each day', async () => {
  const { campus } = await createPaymentParties();
  await setAdmissionCounts(campus, { residenceId: 'aloe-court', date: '2027-02-15', lunch: 214 });
  await launchAsAdmin(campus);

  await pressButton(/^Meals today/);

  expect(screen.getByLabelText('Monday 15 February: 214 meals')).toBeOnTheScreen();
});

test('a new university must add residences and dining plans before the roster', async () => {
  const { campus, admin } = await createCampusWithAdmin();
  await deleteCampusLists(campus);

  await launchApp(campus, { account: admin });

  expect(await screen.findByRole('button', { name: /^Add residences/ })).toBeEnabled();
  expect(screen.getByRole('button', { name: /^Import the roster/ })).toBeDisabled();
});

test('a mismatch opens from Home with its owner and difference', async () => {
  const { campus, student } = await createPaymentParties();
  await overwriteBalance(campus, student, 5000);
  await reconcileWallets(campus.dependencies);
  await launchAsAdmin(campus);

  await pressButton(/^Books don't balance/);

  expect(await screen.findByText('Lerato Mokoena')).toBeOnTheScreen();
  expect(screen.getByLabelText('Difference, R5.00')).toBeOnTheScreen();
});

test('Home warns when the last reconciliation is two days old', async () => {
  const { campus } = await createPaymentParties();
  await reconcileWallets(campus.dependencies);
  campus.setTime('08:00', '2027-02-18');

  await launchAsAdmin(campus);

  expect(await screen.findByRole('alert', { name: 'Nightly check overdue' })).toBeOnTheScreen();
});

describe("the previous month's report", () => {
  async function openFebruaryReport() {
    const parties = await createPaymentParties();
    await payMerchant(parties, 3000);
    parties.campus.setTime('09:00', '2027-03-02');
    const phone = await launchAsAdmin(parties.campus);
    await pressButton(/^Reports/);
    await pressButton('Previous month');
    return phone;
  }

  test('shows both sides of the identity', async () => {
    await openFebruaryReport();

    expect(await screen.findByLabelText('Vouchers issued, R45.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Closing balance, R45.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total held, R45.00')).toBeOnTheScreen();
  });

  test('is shared as a CSV file', async () => {
    const { device } = await openFebruaryReport();

    await pressButton('Share as CSV');

    await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
    expect(device.sharedFiles[0].name).toBe('skaftin-report-2027-02.csv');
    expect(device.sharedFiles[0].text).toContain('Kota Corner,1,30.00,0.00,30.00');
  });
});
