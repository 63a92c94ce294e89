import type { Page } from '@playwright/test';

import { pressControl } from '../support/app';

export async function showEntryCode(page: Page) {
  await pressControl(page, 'Show entry code');
  return page.getByRole('img', { name: 'Your entry code' });
}

export async function showShopCode(page: Page) {
  await pressControl(page, 'Your shop code');
  return page.getByRole('img', { name: 'Shop code for' });
}

export async function chooseResidence(page: Page, name: string) {
  await pressControl(page, 'Choose your dining hall');
  await pressControl(page, name);
}

export async function typeDigits(page: Page, digits: string) {
  for (const digit of digits) await page.getByRole('button', { name: digit, exact: true }).click();
}
