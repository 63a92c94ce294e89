import { createMerchant, createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { payMerchant } from '@/test/fixtures/payments';
import { openApp, pressControl, waitForText } from '../support/app';
import { capture } from '../support/capture';
import { openLoadingHome } from '../support/loadingHome';
import { delayRequests, setOnline } from '../support/network';
import { test } from '../support/test';

async function receivePayment(campus, merchant, name, amountCents) {
  const student = await createStudent(campus, { name, balanceCents: amountCents });
  return payMerchant({ campus, student, merchant }, amountCents);
}

test('merchant home: loading', async ({ page }) => {
  const campus = await createCampus();
  await openLoadingHome(page, campus, await createMerchant(campus));
  await waitForText(page, 'Wallet balance');
  await capture(page, 'merchant-home-loading');
});

test('merchant home, refund and tools', async ({ page }) => {
  const campus = await createCampus({ time: '12:37' });
  const merchant = await createMerchant(campus, { balanceCents: 473_000 });
  await receivePayment(campus, merchant, 'Johan Venter', 1800);
  campus.setTime('12:39');
  await receivePayment(campus, merchant, 'Aisha Patel', 4250);
  campus.setTime('12:42');
  await openApp(page, campus, merchant);
  await waitForText(page, 'Aisha P.');
  await receivePayment(campus, merchant, 'Lerato Mokoena', 3000);
  await waitForText(page, 'R30.00 received');
  await capture(page, 'merchant-home-alert');
  await page.getByText('R30.00 received').waitFor({ state: 'hidden' });
  await capture(page, 'merchant-home-payments');

  await pressControl(page, 'Aisha P.');
  await waitForText(page, 'Reference');
  await capture(page, 'merchant-home-details');
  await pressControl(page, /^Refund$/);
  await pressControl(page, /^5$/);
  await pressControl(page, /^0$/);
  await waitForText(page, 'more than is left');
  await capture(page, 'merchant-refund-invalid');
  await pressControl(page, 'Full amount');
  await waitForText(page, 'Refund R42.50');
  await capture(page, 'merchant-refund-amount');
  await pressControl(page, 'Refund R42.50');
  await waitForText(page, 'Confirm refund');
  await capture(page, 'merchant-refund-confirm');
  await pressControl(page, 'Confirm refund');
  await waitForText(page, 'Refunded to');
  await capture(page, 'merchant-refund-result');
  await pressControl(page, 'Done');
  await pressControl(page, 'Aisha P.');
  await pressControl(page, /^Refund$/);
  await waitForText(page, 'Nothing to refund');
  await capture(page, 'merchant-refund-disabled');
  await pressControl(page, 'Back');

  await pressControl(page, 'Your shop code');
  await waitForText(page, 'Print poster');
  await capture(page, 'merchant-shopcode-default');
  await pressControl(page, 'Close');
  await setOnline(page, false);
  await waitForText(page, "You're offline");
  await capture(page, 'merchant-home-offline');
  await pressControl(page, 'Johan V.');
  await pressControl(page, /^Refund$/);
  await waitForText(page, 'No connection');
  await capture(page, 'merchant-refund-offline');
  await pressControl(page, 'Back');
  await pressControl(page, 'Payment sound');
  await capture(page, 'merchant-home-tools');
  await pressControl(page, 'Monthly statement');
  await waitForText(page, 'No connection');
  await capture(page, 'merchant-statement-error');
  const restore = await delayRequests(page, 'getStatementSummary');
  await setOnline(page, true);
  await waitForText(page, 'Takings');
  await capture(page, 'merchant-statement-loading');
  await restore();
  await waitForText(page, 'Share statement');
  await capture(page, 'merchant-statement-default');
  await setOnline(page, false);
  await waitForText(page, "You're offline");
  await capture(page, 'merchant-statement-offline');
});

test('merchant home with a long name and a large amount', async ({ page }) => {
  const campus = await createCampus();
  const merchant = await createMerchant(campus, {
    shopName: "Mama Nomvula's Traditional Kitchen & Bar",
  });
  await openApp(page, campus, merchant);
  await waitForText(page, 'No payments yet');
  await capture(page, 'merchant-home-empty');
  await receivePayment(campus, merchant, 'Nomthandazo-Precious van der Westhuizen', 12_345_678);
  await pressControl(page, /received from/);
  await capture(page, 'merchant-home-long');
  await pressControl(page, 'Your shop code');
  await setOnline(page, false);
  await waitForText(page, 'Students can still pay');
  await capture(page, 'merchant-shopcode-offline');
});
