import { createAdmin } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import {
  createMerchantWithBankAccount,
  createSettledBatch,
  requestWithdrawal,
} from '@/test/fixtures/withdrawals';
import { openApp, pressControl, waitForText } from '../support/app';
import { capture } from '../support/capture';
import { moveToForeground } from '../support/device';
import { delayRequests, failRequests, setOnline } from '../support/network';
import { test } from '../support/test';

const WITHDRAWALS = [
  {
    shopName: 'Library Café',
    amountCents: 482_050,
    holder: 'Mei Chen',
    bank: 'Capitec',
    branchCode: '470010',
    accountNumber: '1482203917',
  },
  {
    shopName: 'Green Bowl',
    amountCents: 96_000,
    holder: 'Busi Khoza',
    bank: 'FNB',
    branchCode: '250655',
    accountNumber: '62845510264',
  },
  { shopName: "Mama Nomvula's Traditional Kitchen & Bar", amountCents: 12_345_678 },
];

test('payouts', async ({ page }) => {
  const campus = await createCampus({ time: '09:30' });
  const admin = await createAdmin(campus);
  await openApp(page, campus, admin);
  const restoreRequests = await failRequests(page, 'listPayoutBatches');
  const releaseRequests = await delayRequests(page, 'listPayoutBatches');
  await pressControl(page, 'Payouts');
  await waitForText(page, 'Still to pay');
  await capture(page, 'admin-payouts-loading');
  releaseRequests();
  await waitForText(page, "That didn't load");
  await capture(page, 'admin-payouts-error');
  await restoreRequests();
  await pressControl(page, 'Try again');
  await waitForText(page, 'No withdrawals yet');
  await capture(page, 'admin-payouts-empty');

  const merchant = await createMerchantWithBankAccount(campus, { balanceCents: 900_000 });
  await createSettledBatch(campus, admin, merchant);
  for (const { shopName, amountCents, ...bankDetails } of WITHDRAWALS) {
    const options = { shopName, balanceCents: amountCents };
    const payee = await createMerchantWithBankAccount(campus, options, bankDetails);
    await requestWithdrawal(campus, payee, amountCents);
  }
  await moveToForeground(page);
  await waitForText(page, 'Waiting for a batch');
  await waitForText(page, 'Batch 1');
  await capture(page, 'admin-payouts-waiting');
  await pressControl(page, 'Create batch');
  await waitForText(page, 'one bank file');
  await capture(page, 'admin-payouts-confirm');
  await pressControl(page, /^Create batch$/);
  await waitForText(page, 'Share bank file');
  await capture(page, 'admin-batch-unpaid');

  await pressControl(page, 'Library Café');
  await page.getByLabel('Bank reference').fill('EFT-20533');
  await capture(page, 'admin-batch-markpaid');
  await pressControl(page, 'Mark as paid');
  await pressControl(page, 'Green Bowl');
  await pressControl(page, 'Failed');
  await page.getByLabel('Reason').fill('Account closed');
  await capture(page, 'admin-batch-markfailed');
  await pressControl(page, 'Mark as failed');
  await waitForText(page, '1 of 3');
  await capture(page, 'admin-batch-partial');
  await pressControl(page, 'Back');
  await pressControl(page, 'Batch 1');
  await waitForText(page, 'This batch is done');
  await capture(page, 'admin-batch-done');
  await pressControl(page, 'Back');
  await setOnline(page, false);
  await waitForText(page, 'last updated');
  await capture(page, 'admin-payouts-offline');
});
