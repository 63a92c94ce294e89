import { createMerchant, createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { chargeStudent, createPaymentParties } from '@/test/fixtures/payments';
import { openApp, pressControl, waitForText } from '../support/app';
import { capture } from '../support/capture';
import {
  moveToForeground,
  scanCode,
  setAuthenticationResult,
  setCameraPermission,
} from '../support/device';
import { delayRequests, dropResponses, failRequests, setOnline } from '../support/network';
import { test } from '../support/test';

const LONG_SHOP_NAME = "Mam Nomvula's Traditional Kitchen & Deli";

async function captureWithText(page, text, name) {
  await waitForText(page, text);
  await capture(page, name);
}

async function enterDigits(page, digits) {
  for (const digit of digits) await pressControl(page, new RegExp(`^${digit}$`));
}

test('student pays a shop', async ({ page }) => {
  const { campus, student, merchant } = await createPaymentParties();
  await openApp(page, campus, student);
  await setCameraPermission(page, 'blocked');
  await pressControl(page, /^Pay$/);
  await captureWithText(page, 'Settings', 'student-pay-camera-blocked');
  await setCameraPermission(page, 'granted');
  await moveToForeground(page);
  await captureWithText(page, 'Scan the shop code', 'student-pay-scan');
  await scanCode(page, 'https://example.com');
  await captureWithText(page, "isn't a Skaftin shop code", 'student-pay-wrong-code');
  await scanCode(page, merchant.qrPayload);
  await captureWithText(page, 'Use full balance', 'student-pay-empty');
  await enterDigits(page, '300');
  await captureWithText(page, 'You only have', 'student-pay-insufficient');
  await pressControl(page, 'Delete');
  await captureWithText(page, 'Pay R30.00', 'student-pay-amount');

  await setAuthenticationResult(page, 'no_screen_lock');
  await pressControl(page, 'Pay R30.00');
  await captureWithText(page, 'Set a screen lock', 'student-pay-no-screen-lock');
  await setAuthenticationResult(page, 'cancelled');
  await pressControl(page, 'Pay R30.00');
  await captureWithText(page, "Confirm it's you", 'student-pay-cancelled');
  await setAuthenticationResult(page, 'confirmed');
  await setOnline(page, false);
  await pressControl(page, 'Pay R30.00');
  await captureWithText(page, 'No connection', 'student-pay-offline');
  await setOnline(page, true);

  const releaseRequests = await delayRequests(page, 'createPayment');
  await pressControl(page, 'Pay R30.00');
  await capture(page, 'student-pay-submitting');
  releaseRequests();
  await captureWithText(page, 'Paid to Kota Corner', 'student-pay-receipt');
  await pressControl(page, 'Done');
  await waitForText(page, 'Wallet balance');
});

test('student recovers an unanswered payment', async ({ page }) => {
  const { campus, student, merchant } = await createPaymentParties();
  await openApp(page, campus, student);

  async function payWithoutAnswer() {
    await pressControl(page, /^Pay$/);
    await scanCode(page, merchant.qrPayload);
    await enterDigits(page, '18');
    await pressControl(page, 'Pay R18.00');
    await waitForText(page, 'Payment not confirmed yet');
  }

  const restoreRequests = await failRequests(page, 'createPayment');
  await payWithoutAnswer();
  await capture(page, 'student-pay-unknown');
  const restoreLookups = await failRequests(page, 'resolvePaymentOutcome');
  await pressControl(page, 'Back');
  await waitForText(page, 'Your last payment');
  await captureWithText(page, 'No connection', 'student-recovery-offline');
  await restoreLookups();
  await pressControl(page, 'Check again');
  await captureWithText(page, 'Not paid to', 'student-recovery-unpaid');
  await pressControl(page, 'Done');
  await restoreRequests();

  await dropResponses(page, 'createPayment');
  await payWithoutAnswer();
  await page.reload();
  await captureWithText(page, 'Paid to Kota Corner', 'student-recovery-paid');
});

test('student answers charges', async ({ page }) => {
  const parties = await createPaymentParties();
  const { campus, student, merchant } = parties;
  await openApp(page, campus, student);

  async function receiveCharge(amountCents) {
    const charge = await chargeStudent(parties, amountCents);
    await waitForText(page, 'is charging you');
    return charge;
  }

  async function captureOutcome(text, state) {
    await captureWithText(page, text, `student-charge-${state}`);
    await pressControl(page, 'Done');
  }

  await receiveCharge(2200);
  await captureWithText(page, "You'll have", 'student-charge-pending');
  await setAuthenticationResult(page, 'no_screen_lock');
  await pressControl(page, 'Approve');
  await captureWithText(page, 'Set a screen lock', 'student-charge-no-screen-lock');
  await setAuthenticationResult(page, 'confirmed');
  const restoreRequests = await failRequests(page, 'approvePayment');
  await pressControl(page, 'Approve');
  await captureWithText(page, 'not confirmed yet', 'student-charge-unknown');
  await restoreRequests();
  await pressControl(page, 'Retry');
  await captureOutcome('Paid to Kota Corner', 'paid');

  await receiveCharge(4000);
  await capture(page, 'student-charge-insufficient');
  await pressControl(page, 'Approve');
  await captureOutcome('Charge declined', 'declined');

  await campus.call(merchant, 'cancelCharge', { paymentId: (await receiveCharge(900)).id });
  await captureOutcome('cancelled this charge', 'cancelled');

  await receiveCharge(900);
  campus.advanceClock(121_000);
  await moveToForeground(page);
  await captureOutcome('Charge expired', 'expired');
});

test('student with a long shop name and a large amount', async ({ page }) => {
  const campus = await createCampus();
  const student = await createStudent(campus, { balanceCents: 12_345_678 });
  const merchant = await createMerchant(campus, { shopName: LONG_SHOP_NAME });
  await openApp(page, campus, student);
  await pressControl(page, /^Pay$/);
  await scanCode(page, merchant.qrPayload);
  await pressControl(page, 'Use full balance');
  await capture(page, 'student-pay-long');
  await pressControl(page, 'Pay R123');
  await captureWithText(page, 'Paid to', 'student-pay-receipt-long');
  await chargeStudent({ campus, student, merchant }, 12_345_678);
  await captureWithText(page, 'is charging you', 'student-charge-long');
});

test('merchant charges a student', async ({ page }) => {
  const parties = await createPaymentParties();
  const { campus, student, merchant } = parties;
  await openApp(page, campus, merchant);

  async function openCharge(amountCents) {
    const { id: paymentId } = await chargeStudent(parties, amountCents);
    await pressControl(page, 'New charge');
    await pressControl(page, 'Lerato M., Not paid yet');
    await waitForText(page, 'Waiting for');
    return { paymentId };
  }

  await pressControl(page, /^Charge$/);
  await enterDigits(page, '22');
  await captureWithText(page, 'Charge R22.00', 'merchant-charge-amount');
  await pressControl(page, 'Charge R22.00');
  await captureWithText(page, 'Scan the entry code', 'merchant-charge-scan');
  await scanCode(page, '1234567890');
  await captureWithText(page, "We don't know this card", 'merchant-charge-unknown-card');
  await pressControl(page, 'Type student number');
  await page.getByLabel('Student number', { exact: true }).fill(student.studentNumber);
  await capture(page, 'merchant-charge-typed');
  await pressControl(page, 'Send charge');
  await captureWithText(page, 'Waiting for', 'merchant-charge-pending');
  await setOnline(page, false);
  await captureWithText(page, "You're offline", 'merchant-charge-offline');
  await setOnline(page, true);
  await pressControl(page, 'Close');
  await pressControl(page, /^Charge$/);
  await captureWithText(page, 'Not paid yet', 'merchant-charge-resume');
  await pressControl(page, 'Lerato M., Not paid yet');
  await pressControl(page, 'Cancel charge');
  await captureWithText(page, 'Charge cancelled', 'merchant-charge-cancelled');

  await campus.call(student, 'approvePayment', await openCharge(6000));
  await captureWithText(page, 'Charge declined', 'merchant-charge-declined');

  await openCharge(2200);
  const restoreRequests = await failRequests(page, 'cancelCharge');
  campus.advanceClock(121_000);
  await moveToForeground(page);
  await captureWithText(page, 'No connection', 'merchant-charge-unknown');
  await restoreRequests();
  await pressControl(page, 'Check again');
  await captureWithText(page, 'Charge expired', 'merchant-charge-expired');

  await campus.call(student, 'approvePayment', await openCharge(2200));
  await captureWithText(page, 'Paid by', 'merchant-charge-paid');

  await chargeStudent(parties, 1500);
  await chargeStudent(
    { ...parties, student: await createStudent(campus, { name: 'Aisha Patel' }) },
    4250,
  );
  await page.getByText('R22.00 received').waitFor({ state: 'hidden' });
  await pressControl(page, 'New charge');
  await pressControl(page, '2 waiting charges');
  await captureWithText(page, 'Aisha P.', 'merchant-charge-waiting');
});
