import { createMerchant, createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { postEntry } from '@/test/fixtures/history';
import { payMerchant } from '@/test/fixtures/payments';
import { openApp, pressControl, waitForText } from '../support/app';
import { capture } from '../support/capture';
import { delayRequests, setOnline } from '../support/network';
import { test } from '../support/test';

const SHOP = { shopName: 'Kota Corner', reference: '7K4-M9Q' };
const STUDENT_ENTRIES = [
  ['2027-02-15', '07:02', { kind: 'voucher_credit', amountCents: 4500, issuedBy: 'self' }],
  ['2027-02-15', '07:31', { kind: 'voucher_cancel', amountCents: -4500 }],
  ['2027-02-15', '08:15', { kind: 'voucher_credit', amountCents: 4500, issuedBy: 'scanner' }],
  ['2027-02-15', '12:41', { kind: 'payment', amountCents: -4500, ...SHOP }],
  ['2027-02-16', '07:48', { kind: 'voucher_credit', amountCents: 4500, issuedBy: 'self' }],
  ['2027-02-16', '10:32', { kind: 'refund', amountCents: 1000, ...SHOP }],
  [
    '2027-02-16',
    '13:05',
    { kind: 'payment', amountCents: -2200, ...SHOP, shopName: 'Library Café' },
  ],
];

test('student history', async ({ page }) => {
  const campus = await createCampus({ time: '14:20' });
  const student = await createStudent(campus);
  await openApp(page, campus, student);
  await waitForText(page, 'Lunch voucher');
  const releaseRequests = await delayRequests(page, 'firestore');
  await pressControl(page, 'History');
  await capture(page, 'student-history-loading');

  releaseRequests();
  await waitForText(page, 'Nothing here yet');
  await capture(page, 'student-history-empty');

  await setOnline(page, false);
  await pressControl(page, 'Payments');
  await waitForText(page, 'No connection');
  await capture(page, 'student-history-error');

  for (const [date, time, entry] of STUDENT_ENTRIES) {
    campus.setTime(time, date);
    await postEntry(campus, student, entry);
  }
  await setOnline(page, true);
  await pressControl(page, 'All');
  await waitForText(page, 'Issued by card');
  await capture(page, 'student-history-list');

  await pressControl(page, 'Kota Corner, Refund');
  await capture(page, 'student-history-details');

  await pressControl(page, 'Done');
  await setOnline(page, false);
  await waitForText(page, "You're offline ·");
  await capture(page, 'student-history-offline');
});

test('merchant history', async ({ page }) => {
  const campus = await createCampus({ date: '2027-02-15', time: '12:37' });
  const merchant = await createMerchant(campus);

  async function receivePayment(name, amountCents) {
    const student = await createStudent(campus, { name, balanceCents: amountCents });
    await payMerchant({ campus, student, merchant }, amountCents);
    campus.advanceClock(120_000);
  }

  await receivePayment('Nomthandazo-Precious van der Westhuizens', 12_345_678);
  await postEntry(campus, merchant, { kind: 'withdrawal', amountCents: -150_000 });
  campus.setTime('12:37', '2027-02-16');
  await postEntry(campus, merchant, { kind: 'withdrawal_reversal', amountCents: 150_000 });
  await receivePayment('Aisha Patel', 4250);
  await receivePayment('Lerato Mokoena', 3000);
  await openApp(page, campus, merchant);
  await pressControl(page, 'History');
  await waitForText(page, 'Failed withdrawal');
  await capture(page, 'merchant-history-list');

  await pressControl(page, /^Nomthandazo.*Payment/);
  await capture(page, 'merchant-history-details');
});
