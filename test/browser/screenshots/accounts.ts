import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import {
  createAdmin,
  createMerchant,
  createRosterRow,
  createScanner,
  createStudent,
} from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { fillField, openApp, pressControl, waitForText } from '../support/app';
import { capture } from '../support/capture';
import { delayRequests, failRequests, setOnline } from '../support/network';
import { LONG_EMAIL, LONG_NAME, reserveEmail } from '../support/sampleData';
import { test } from '../support/test';

async function captureText(page, text, name) {
  await waitForText(page, text);
  await capture(page, name);
}

test('register and verify', async ({ page }) => {
  const campus = await createCampus();
  await openApp(page, campus);
  await captureText(page, 'Your campus meals', 'guest-welcome-default');
  await pressControl(page, 'Create an account');
  await captureText(page, 'Create your account', 'guest-register-empty');
  await pressControl(page, 'Merchant');
  await pressControl(page, 'Create account');
  await captureText(page, 'Choose a password.', 'guest-register-invalid');
  await pressControl(page, 'Student');
  await fillField(page, 'Full name', 'Lerato Mokoena');
  await fillField(page, 'Student number', 'MKNLER004');
  await fillField(page, 'University email', await reserveEmail(campus, 'mknler004@campus.example'));
  await fillField(page, 'Password', randomUUID().slice(0, 12));
  await captureText(page, 'At least 8 characters.', 'guest-register-filled');

  const restoreRegistration = await failRequests(page, 'registerAccount');
  const releaseRegistration = await delayRequests(page, 'registerAccount');
  await pressControl(page, 'Create account');
  await captureText(page, 'Creating your account', 'guest-register-submitting');
  releaseRegistration();
  await captureText(page, 'No connection', 'guest-finish-registration-error');
  await restoreRegistration();

  const restoreAuth = await failRequests(page, 'auth');
  await pressControl(page, 'Finish');
  await captureText(page, "We couldn't send the email", 'guest-verify-email-error');
  await restoreAuth();
  await pressControl(page, 'Resend email');
  await captureText(page, 'Link sent', 'guest-verify-email-sent');
  await pressControl(page, "I've verified");
  await captureText(page, 'Not verified yet', 'guest-verify-email-unverified');
  await pressControl(page, 'Start again');
  await captureText(page, 'Start again?', 'guest-verify-email-restart');
});

test('sign in and reset a password', async ({ page }) => {
  await openApp(page, await createCampus());
  await pressControl(page, 'Sign in');
  await captureText(page, 'Welcome back', 'guest-sign-in-empty');
  await fillField(page, 'Student number or email', 'ptlais007@campus.example');
  await fillField(page, 'Password', 'wrong-password');
  const releaseAuth = await delayRequests(page, 'auth');
  await pressControl(page, 'Sign in');
  await capture(page, 'guest-sign-in-submitting');
  releaseAuth();
  await captureText(page, "Those details don't match", 'guest-sign-in-error');
  await pressControl(page, 'Forgot password?');
  await captureText(page, 'Reset your password', 'guest-forgot-password-filled');
  await pressControl(page, 'Send reset link');
  await captureText(page, 'Check your email', 'guest-forgot-password-sent');
});

test('inactive accounts and start-up', async ({ page }) => {
  const campus = await createCampus();
  const merchant = await createMerchant(campus, {
    status: 'pending',
    shopName: 'Green Bowl',
    email: await reserveEmail(campus, 'owner@greenbowl.example'),
  });
  const setStatus = (status) => campus.db.users.doc(merchant.id).update({ status });
  await openApp(page, campus, merchant);
  await captureText(page, 'Waiting for activation', 'merchant-activation-pending');
  await pressControl(page, 'Refresh');
  await captureText(page, 'Not activated yet', 'merchant-activation-refreshed');
  await setStatus('rejected');
  await captureText(page, 'Account not approved', 'merchant-activation-rejected');
  await setStatus('suspended');
  await captureText(page, 'Account suspended', 'merchant-activation-suspended');

  await failRequests(page, 'getServerTime');
  const releaseServerTime = await delayRequests(page, 'getServerTime');
  await setStatus('active');
  await page.getByRole('progressbar').waitFor();
  await capture(page, 'merchant-startup-loading');
  releaseServerTime();
  await captureText(page, 'No connection', 'merchant-startup-error');
});

test('student profile and deletion', async ({ page }) => {
  const campus = await createCampus();
  const student = await createStudent(campus, {
    studentNumber: 'MKNLER004',
    email: await reserveEmail(campus, 'lerato.m@campus.example'),
    balanceCents: 12_345_678,
  });
  await openApp(page, campus, student);
  await pressControl(page, 'Profile');
  await captureText(page, 'Full board', 'student-profile-default');
  await pressControl(page, 'Privacy');
  await captureText(page, 'What is kept', 'student-profile-privacy');
  await pressControl(page, 'Back');
  await pressControl(page, 'Delete account');
  await captureText(page, 'You lose', 'student-delete-account-default');
  await fillField(page, 'Your password', 'wrong-password');
  await pressControl(page, 'Delete my account');
  await captureText(page, 'Delete your account?', 'student-delete-account-confirm');
  await pressControl(page, 'Delete for good');
  await captureText(page, "That password isn't right.", 'student-delete-account-error');
  await pressControl(page, 'Back');
  await setOnline(page, false);
  await pressControl(page, 'Edit name');
  await pressControl(page, 'Save name');
  await captureText(page, 'No connection', 'student-profile-edit-offline');
});

test('unlinked student profile', async ({ page }) => {
  const campus = await createCampus();
  const student = await createStudent(campus, {
    name: LONG_NAME,
    email: await reserveEmail(campus, LONG_EMAIL),
    studentNumber: 'VWSNOM001',
    isLinked: false,
  });
  await openApp(page, campus, student);
  await pressControl(page, 'Profile');
  await captureText(page, 'link your account to your dining plan', 'student-profile-unlinked');
});

test('merchant profile and deletion', async ({ page }) => {
  const campus = await createCampus();
  const email = await reserveEmail(campus, 'thabo@kotacorner.example');
  await openApp(page, campus, await createMerchant(campus, { email, balanceCents: 482_050 }));
  await pressControl(page, 'Profile');
  await captureText(page, 'Bank details', 'merchant-profile-default');
  await pressControl(page, 'Delete account');
  await captureText(page, 'in your wallet first', 'merchant-delete-account-disabled');
});

test('error boundary', async ({ page, browserErrors }) => {
  const campus = await createCampus();
  const student = await createStudent(campus);
  await openApp(page, campus, student);
  await waitForText(page, 'Hi, Lerato');
  // No navigator exists for this role, so rendering throws.
  await campus.db.users.doc(student.id).update({ role: 'unknown' });
  await captureText(page, 'Back to Skaftin', 'student-app-crashed');
  expect(browserErrors.splice(0)).toContainEqual(expect.stringContaining('type is invalid'));
});

test('pending accounts', async ({ page }) => {
  const campus = await createCampus();
  await createMerchant(campus, {
    status: 'pending',
    shopName: 'Green Bowl',
    email: await reserveEmail(campus, 'owner@greenbowl.example'),
  });
  await createScanner(campus, {
    status: 'pending',
    name: LONG_NAME,
    email: await reserveEmail(campus, LONG_EMAIL),
  });
  await createRosterRow(campus);
  const restoreList = await failRequests(page, 'listPendingAccounts');
  await openApp(page, campus, await createAdmin(campus));
  await captureText(page, "We couldn't load new accounts", 'admin-pending-accounts-error');
  await restoreList();
  await pressControl(page, 'Try again');
  await captureText(page, '1 more waiting', 'admin-pending-accounts-section');
  await pressControl(page, '1 more waiting');
  await captureText(page, LONG_NAME, 'admin-pending-accounts-list');
  await pressControl(page, `Reject ${LONG_NAME}`);
  await captureText(page, 'they can register again', 'admin-pending-accounts-reject');
  await pressControl(page, 'Reject account');
  await waitForText(page, 'was rejected');
  await pressControl(page, 'Activate Green Bowl');
  await captureText(page, 'No one is waiting', 'admin-pending-accounts-empty');
});
