import type { Page } from '@playwright/test';
import type { Account } from '@/test/fixtures/accounts';
import type { Campus } from '@/test/fixtures/campus';
import { openApp } from './app';
import { delayRequests } from './network';

/** Home mounts once the server time arrives, so only its own Firestore requests are held. */
export async function openLoadingHome(page: Page, campus: Campus, account: Account) {
  const releaseServerTime = await delayRequests(page, 'getServerTime');
  await openApp(page, campus, account);
  await page.waitForFunction(() => {
    const savedText = JSON.stringify(sessionStorage);
    return savedText.includes('mealWindows') && savedText.includes('cutoffTime');
  });
  await delayRequests(page, 'firestore');
  releaseServerTime();
}
