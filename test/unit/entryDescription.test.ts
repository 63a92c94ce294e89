import { describeEntry } from '@/src/components/history/entryDescription';

const PARTIES = { shopName: 'Kota Corner', studentName: 'Lerato M.' };

test.each([
  [{ kind: 'voucher_credit', issuedBy: 'self' }, 'Lunch voucher', 'Requested'],
  [{ kind: 'voucher_credit', issuedBy: 'scanner' }, 'Lunch voucher', 'Issued by card'],
  [{ kind: 'voucher_cancel' }, 'Lunch voucher', 'Cancelled'],
  [{ kind: 'payment' }, 'Kota Corner', 'Payment'],
  [{ kind: 'refund' }, 'Kota Corner', 'Refund'],
  [{ kind: 'expiry' }, 'Month-end balance', 'Expired'],
  [{ kind: 'forfeit' }, 'Closing balance', 'Forfeited'],
])('a student sees %j as %s, %s', (entry, title, typeLabel) => {
  expect(describeEntry({ ...PARTIES, ...entry }, false)).toMatchObject({ title, typeLabel });
});

test.each([
  [{ kind: 'payment' }, 'Lerato M.', 'Payment'],
  [{ kind: 'payment', studentName: null }, 'Former student', 'Payment'],
  [{ kind: 'refund' }, 'Lerato M.', 'Refund'],
  [{ kind: 'withdrawal' }, 'Withdrawal', 'To your bank'],
  [{ kind: 'withdrawal_reversal' }, 'Failed withdrawal', 'Returned'],
])('a merchant sees %j as %s, %s', (entry, title, typeLabel) => {
  expect(describeEntry({ ...PARTIES, ...entry }, true)).toMatchObject({ title, typeLabel });
});
