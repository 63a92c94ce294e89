import { addDays } from '@skaftin/domain/campusTime';
import { reconcileWallets } from '@/functions/src/ledger/reconciliation';
import { createMerchant, createStudent } from '@/test/fixtures/accounts';
import { DEFAULT_DATE } from '@/test/fixtures/campus';
import {
  createCampusWithAdmin,
  overwriteBalance,
  setAdmissionCounts,
  setDailyRevenue,
} from '@/test/fixtures/reports';
import { BANK_DETAILS } from '@/test/fixtures/withdrawals';
import { openApp, pressControl, waitForText } from '../support/app';
import { capture } from '../support/capture';
import { moveToForeground } from '../support/device';
import { delayRequests, failRequests, setOnline } from '../support/network';
import { reserveEmail } from '../support/sampleData';
import { test } from '../support/test';

const LONG_SHOP_NAME = "Mama Thandeka's Shisanyama and Juice Bar";
const VOUCHER_COUNTS = [192, 204, 166, 31, 24, 216, 184];

async function createActiveCampus() {
  const { campus, admin } = await createCampusWithAdmin({ time: '02:00' });
  const student = await createStudent(campus, { balanceCents: 4500 });
  const merchant = await createMerchantWithRevenue(campus, LONG_SHOP_NAME, 3204, 12_345_678);
  await createMerchantWithRevenue(campus, 'Kota Corner', 128, 482_050);
  await createMerchant(campus, {
    shopName: 'Green Bowl',
    status: 'pending',
    email: await reserveEmail(campus, 'owner@greenbowl.example'),
  });
  await campus.call(merchant, 'saveBankAccount', BANK_DETAILS);
  await campus.call(merchant, 'requestWithdrawal', { amountCents: 1_240_000 });
  await Promise.all(
    VOUCHER_COUNTS.map((count, index) =>
      createDay(campus, addDays(DEFAULT_DATE, index - 6), count),
    ),
  );
  return { campus, admin, student, merchant };
}

async function createMerchantWithRevenue(campus, shopName, paymentCount, balanceCents) {
  const merchant = await createMerchant(campus, { shopName, balanceCents });
  await setDailyRevenue(campus, {
    merchantId: merchant.id,
    date: DEFAULT_DATE,
    paymentCount,
    paymentCents: balanceCents + 6500,
    refundCents: 6500,
  });
  return merchant;
}

async function createDay(campus, date, count) {
  const batch = campus.db.firestore.batch();
  for (let index = 0; index < count; index += 1) {
    batch.set(campus.db.vouchers.doc(), { date, status: 'active', valueCents: 4500 });
  }
  await batch.commit();
  await setAdmissionCounts(campus, {
    residenceId: 'protea-house',
    date,
    breakfast: count + 190,
    lunch: 214,
    dinner: count * 2,
  });
  await setAdmissionCounts(campus, {
    residenceId: 'aloe-court',
    date,
    breakfast: count,
    lunch: 96,
    dinner: count + 40,
  });
}

test('home and the monthly report', async ({ page }) => {
  const { campus, admin } = await createActiveCampus();
  await reconcileWallets(campus.dependencies);
  campus.setTime('09:30');
  const releaseOverview = await delayRequests(page, 'getCampusOverview');
  await openApp(page, campus, admin);
  await waitForText(page, 'Checked at');
  await capture(page, 'admin-home-loading');
  releaseOverview();
  await waitForText(page, 'Vouchers today');
  await capture(page, 'admin-home-default');
  await pressControl(page, 'Meals today');
  await capture(page, 'admin-home-meals');

  const releaseReport = await delayRequests(page, 'getMonthlyReport');
  await pressControl(page, 'Reports');
  await waitForText(page, 'February 2027');
  await capture(page, 'admin-reports-loading');
  releaseReport();
  await waitForText(page, 'Every cent');
  await capture(page, 'admin-reports-default');
  await page.getByText('128 payments').scrollIntoViewIfNeeded();
  await capture(page, 'admin-reports-halls-and-shops');
  await pressControl(page, 'Previous month');
  await page.getByText('No shop was paid').scrollIntoViewIfNeeded();
  await capture(page, 'admin-reports-empty');
  await failRequests(page, 'getMonthlyReport');
  await pressControl(page, 'Previous month');
  await waitForText(page, "That didn't load");
  await capture(page, 'admin-reports-error');
  await pressControl(page, 'Back');

  await pressControl(page, 'Books balance');
  await waitForText(page, 'Wallets checked');
  await capture(page, 'admin-reconciliation-balanced');
  await pressControl(page, 'Back');
  await setOnline(page, false);
  await waitForText(page, 'last updated');
  await page.getByText('Vouchers today').evaluate((label) => label.scrollIntoView(false));
  await capture(page, 'admin-home-offline');
});

test('books that need attention', async ({ page }) => {
  const { campus, admin, student, merchant } = await createActiveCampus();
  const restoreOverview = await failRequests(page, 'getCampusOverview');
  await openApp(page, campus, admin);
  await waitForText(page, 'The first check runs tonight');
  await waitForText(page, "We couldn't load today's figures");
  await capture(page, 'admin-home-error');
  await restoreOverview();
  await pressControl(page, 'Books not checked yet');
  await waitForText(page, 'The result will appear here');
  await capture(page, 'admin-reconciliation-empty');

  await reconcileWallets(campus.dependencies);
  campus.setTime('09:30', '2027-02-17');
  await moveToForeground(page);
  await waitForText(page, '(overdue)');
  await capture(page, 'admin-reconciliation-overdue');

  await overwriteBalance(campus, student, 9000);
  await overwriteBalance(campus, merchant, 12_345_678);
  await reconcileWallets(campus.dependencies);
  await moveToForeground(page);
  await waitForText(page, 'Wallet ID');
  await capture(page, 'admin-reconciliation-mismatch');
  await pressControl(page, 'Back');
  await waitForText(page, 'Checked at');
  await page.getByText("Books don't balance").first().scrollIntoViewIfNeeded();
  await capture(page, 'admin-home-mismatch');
  await pressControl(page, 'Reports');
  await waitForText(page, 'The books are out by');
  await capture(page, 'admin-reports-mismatch');
});
