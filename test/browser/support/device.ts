import type { Page } from '@playwright/test';

import type { CameraPermission } from '@/src/services/device/camera';
import type { DeviceAuthenticationResult } from '@/src/services/device/deviceAuthentication';

/** Waits for the camera preview, then holds `text` in front of it. */
export async function scanCode(page: Page, text: string) {
  await page.waitForFunction(() => window.automation.device.isCameraMounted());
  await page.evaluate((value) => window.automation.device.scan(value), text);
}

/** Applies from the next time that a scanning screen gains focus. */
export function setCameraPermission(page: Page, permission: CameraPermission) {
  return page.evaluate((value) => window.automation.device.setCameraPermission(value), permission);
}

export function setAuthenticationResult(
  page: Page,
  result: DeviceAuthenticationResult | 'pending',
) {
  return page.evaluate((value) => window.automation.device.setAuthenticationResult(value), result);
}

export function setNextPickedFile(page: Page, name: string, content: string | Buffer) {
  const file = { name, base64: Buffer.from(content).toString('base64') };
  return page.evaluate((value) => window.automation.device.setNextPickedFile(value), file);
}

/** Makes the app reload its data and the server time, as it must after `campus.setTime`. */
export function moveToForeground(page: Page) {
  return page.evaluate(() => window.automation.device.moveToForeground());
}
