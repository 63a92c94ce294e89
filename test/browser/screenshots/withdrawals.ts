import { createAdmin, createMerchant } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { createMerchantWithBankAccount, requestWithdrawal } from '@/test/fixtures/withdrawals';
import { openApp, pressControl, waitForText } from '../support/app';
import { capture } from '../support/capture';
import { moveToForeground } from '../support/device';
import { delayRequests, failRequests, setOnline } from '../support/network';
import { test } from '../support/test';

async function createSettledBatch(campus, admin, merchant) {
  const paidId = await requestWithdrawal(campus, merchant, 120_000);
  const failedId = await requestWithdrawal(campus, merchant, 65_050);
  await campus.call(admin, 'createPayoutBatch');
  await campus.call(admin, 'markWithdrawalPaid', { withdrawalId: paidId, reference: 'EFT-20418' });
  await campus.call(admin, 'markWithdrawalFailed', {
    withdrawalId: failedId,
    reason: "The account holder's name doesn't match",
  });
}

test('bank details and withdrawals', async ({ page }) => {
  const campus = await createCampus({ time: '14:20' });
  const merchant = await createMerchant(campus, { balanceCents: 482_050 });
  await openApp(page, campus, merchant);
  await waitForText(page, 'No payments yet');
  const releaseRequests = await delayRequests(page, 'firestore');
  await pressControl(page, 'Withdrawals');
  await waitForText(page, 'New withdrawal');
  await capture(page, 'merchant-withdrawals-loading');
  releaseRequests();
  await waitForText(page, 'No withdrawals yet');
  await capture(page, 'merchant-withdrawals-empty');
  await pressControl(page, 'New withdrawal');
  await waitForText(page, 'Where should we pay you?');
  await capture(page, 'merchant-withdraw-nobank');

  await pressControl(page, 'Add bank details');
  await pressControl(page, 'Save bank details');
  await waitForText(page, 'Enter the account number.');
  await capture(page, 'merchant-bank-invalid');
  await pressControl(page, /^Bank$/);
  await waitForText(page, 'Capitec');
  await capture(page, 'merchant-bank-picker');
  await pressControl(page, 'Capitec');
  await page.getByText('Nedbank').waitFor({ state: 'hidden' });
  await page.getByLabel('Account holder').fill('Kota Corner (Pty) Ltd');
  await page.getByLabel('Account number').fill('001 234 57890');
  await capture(page, 'merchant-bank-form');
  await pressControl(page, 'Save bank details');
  await waitForText(page, 'Bank details saved');
  await capture(page, 'merchant-bank-saved');
  await pressControl(page, 'Change bank details');
  await waitForText(page, 'Your Skaftin password');
  await capture(page, 'merchant-bank-replace');
  await pressControl(page, 'Back');

  await waitForText(page, 'Enter an amount');
  await capture(page, 'merchant-withdraw-empty');
  for (const key of [/^1$/, /^5$/, /^0$/]) await pressControl(page, key);
  await capture(page, 'merchant-withdraw-amount');
  await pressControl(page, 'Withdraw R150.00');
  await waitForText(page, 'Confirm withdrawal');
  await capture(page, 'merchant-withdraw-confirm');
  const restoreRequests = await failRequests(page, 'requestWithdrawal');
  await pressControl(page, 'Confirm withdrawal');
  await waitForText(page, 'No connection');
  await capture(page, 'merchant-withdraw-unknown');
  await pressControl(page, 'Change amount');
  await waitForText(page, 'Check History first');
  await capture(page, 'merchant-withdraw-warning');
  await restoreRequests();
  await pressControl(page, 'Withdraw R150.00');
  await pressControl(page, 'Retry');
  await waitForText(page, 'Processing');
  await capture(page, 'merchant-withdraw-result');
  await pressControl(page, 'Done');

  campus.setTime('15:05', '2027-02-09');
  await createSettledBatch(campus, await createAdmin(campus), merchant);
  await waitForText(page, 'Failed');
  await capture(page, 'merchant-withdrawals-list');
  await setOnline(page, false);
  await waitForText(page, "You're offline");
  await capture(page, 'merchant-withdrawals-offline');
});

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
  for (const [shopName, bank, amountCents] of [
    ['Library Café', 'Capitec', 482_050],
    ['Green Bowl', 'FNB', 96_000],
    ["Mama Nomvula's Traditional Kitchen & Bar", 'Standard Bank', 12_345_678],
  ]) {
    const shop = await createMerchantWithBankAccount(
      campus,
      { shopName, balanceCents: amountCents },
      { bank },
    );
    await requestWithdrawal(campus, shop, amountCents);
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
});
