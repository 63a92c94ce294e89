import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { setUpCampus } from '@/functions/src/setup/setUpCampus';
import { createEmail } from '@/test/fixtures/accounts';
import { TIMEZONE, type Campus } from '@/test/fixtures/campus';
import { openVerificationLink } from '@/test/fixtures/registration';

import { fillField, pressControl, waitForText } from '../support/app';

/** Runs the operator's set-up, and sets the admin's password through the link that it returns. */
export async function setUpAdmin({ dependencies }: Campus) {
  const email = createEmail();
  const password = randomUUID();
  const setup = { timezone: TIMEZONE, adminEmail: email, adminName: 'Naledi Khumalo' };
  const resetUrl = new URL((await setUpCampus(dependencies, setup)).passwordResetLink);
  resetUrl.searchParams.set('newPassword', password);
  const response = await fetch(resetUrl);
  if (!response.ok) throw new Error(`passwordResetLink returned status ${response.status}`);
  return { email, password };
}

/** Starts on Welcome. */
export async function submitSignIn(page: Page, { email, password }) {
  await pressControl(page, 'Sign in');
  await fillField(page, 'Student number or email', email);
  await fillField(page, 'Password', password);
  await pressControl(page, 'Sign in');
}

/** Starts on Welcome, and ends with the email verified. */
export async function registerAccount(
  page: Page,
  role: 'Student' | 'Scanner' | 'Merchant',
  email: string,
  textByLabel: Record<string, string>,
) {
  await pressControl(page, 'Create an account');
  await pressControl(page, role);
  for (const [label, text] of Object.entries(textByLabel)) await fillField(page, label, text);
  await fillField(page, role === 'Student' ? 'University email' : 'Email', email);
  await fillField(page, 'Password', randomUUID());
  await pressControl(page, 'Create account');
  await waitForText(page, 'Link sent');
  await openVerificationLink(email);
  await pressControl(page, "I've verified");
}
