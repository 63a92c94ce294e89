import { getFundsIdentity } from '@skaftin/domain/reports';
import { startTerm } from './startOfTerm';
import { runTerm } from './termActivity';

const SETUP_TIMEOUT_MS = 300_000;

let term;
let report;

beforeAll(async () => {
  term = await startTerm();
  await runTerm(term);
  report = await term.campus.call(term.admin, 'getMonthlyReport', { month: '2027-02' });
}, SETUP_TIMEOUT_MS);

test('the import adds 7000 students', () => {
  expect(term.importedCount).toBe(7000);
});

describe("February's report", () => {
  test.each([
    ['openingCents', 4500],
    ['issuedCents', 27_000],
    ['cancelledCents', 4500],
    ['expiredCents', 2000],
    ['forfeitedCents', 1500],
    ['paidOutCents', 8000],
    ['walletCents', 10_500],
    ['withdrawalsInProgressCents', 5000],
  ])('%s is %i', (figure, expectedCents) => {
    expect(report.funds[figure]).toBe(expectedCents);
  });

  test.each(['movements', 'holdings'])('the %s side of the identity is R155.00', (side) => {
    expect(getFundsIdentity(report.funds)[side].total.amountCents).toBe(15_500);
  });

  test.each([
    ['Protea House', { breakfast: 2, lunch: 0, dinner: 3 }],
    ['Aloe Court', { breakfast: 2, lunch: 1, dinner: 0 }],
  ])('the admissions at %s are %j', (name, expectedCounts) => {
    expect(report.residences.find((row) => row.name === name)).toMatchObject(expectedCounts);
  });

  test.each([
    ['Kota Corner', { paymentCount: 3, paymentCents: 13_000, refundCents: 1000 }],
    ['Library Café', { paymentCount: 2, paymentCents: 5250, refundCents: 0 }],
  ])('the revenue of %s is %j', (shopName, expectedRevenue) => {
    expect(report.merchants.find((row) => row.shopName === shopName)).toMatchObject(
      expectedRevenue,
    );
  });

  test('the CSV holds the same figures', async () => {
    const { csv } = await term.campus.call(term.admin, 'exportMonthlyReport', { month: '2027-02' });

    expect(csv.split('\r\n')).toEqual([
      '\uFEFFSkaftin monthly report,2027-02',
      'Created,2027-03-02 02:00',
      '',
      'Voucher money,Amount',
      'Opening balance,45.00',
      'Vouchers issued,270.00',
      'Vouchers cancelled,-45.00',
      'Expired from last month,-20.00',
      'Forfeited,-15.00',
      'Paid out to shops,-80.00',
      'Closing balance,155.00',
      'In wallets,105.00',
      'Withdrawals in progress,50.00',
      'Total held,155.00',
      'Difference,0.00',
      '',
      'Dining hall,Breakfast,Lunch,Dinner,Meals',
      'Protea House,2,0,3,5',
      'Aloe Court,2,1,0,3',
      '',
      'Shop,Payments,Received,Refunded,Takings',
      'Kota Corner,3,130.00,10.00,120.00',
      'Library Café,2,52.50,0.00,52.50',
    ]);
  });
});

test("March opens with February's closing balance and expires its unspent funds", async () => {
  const { funds } = await term.campus.call(term.admin, 'getMonthlyReport', { month: '2027-03' });

  expect(funds).toMatchObject({ openingCents: 15_500, expiredCents: 3750, walletCents: 11_250 });
});

test('the nightly reconciliation finds no mismatch', async () => {
  const { reconciliation } = await term.campus.call(term.admin, 'getReconciliation');

  expect(reconciliation).toMatchObject({ walletCount: 5, mismatchCount: 0, orphanedCents: 0 });
});
