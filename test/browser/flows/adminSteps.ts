import type { Page } from '@playwright/test';

import { formatRosterCsv } from '@/test/fixtures/roster';

import { fillField, pressControl } from '../support/app';
import { setNextPickedFile } from '../support/device';
import { typeDigits } from './steps';

const IMPORT_TIMEOUT_MS = 300_000;

/** Starts and ends on Admin Home, before a roster exists. */
export async function addResidences(page: Page, names: string[]) {
  await pressControl(page, 'Add residences');
  for (const name of names) {
    await pressControl(page, 'Add a residence');
    await saveName(page, name);
  }
  await pressControl(page, 'Back');
}

/** Starts and ends on Admin Home, before a roster exists. */
export async function addDiningPlan(page: Page, name: string) {
  await pressControl(page, 'Add dining plans');
  await pressControl(page, 'Add a dining plan');
  await saveName(page, name);
  await pressControl(page, 'Back');
}

/** Starts and ends on Admin Home. */
export async function setVoucherValue(page: Page, digits: string) {
  await pressControl(page, 'Settings');
  await pressControl(page, 'Voucher value');
  await typeDigits(page, digits);
  await pressControl(page, 'Continue');
  await pressControl(page, 'Change to');
  await pressControl(page, 'Home');
}

/** Starts on Admin Home, before a roster exists, and ends on the import's result. */
export async function importRoster(page: Page, students) {
  await pressControl(page, 'Import the roster');
  await setNextPickedFile(page, 'roster.csv', formatRosterCsv(students));
  await pressControl(page, 'Choose a file');
  await page.getByRole('button', { name: /^Import \d/ }).click({ timeout: IMPORT_TIMEOUT_MS });
  await page.getByText('Roster imported').waitFor({ timeout: IMPORT_TIMEOUT_MS });
}

async function saveName(page: Page, name: string) {
  await fillField(page, 'Name', name);
  await pressControl(page, 'Save');
  await page.getByRole('button', { name }).waitFor();
}
