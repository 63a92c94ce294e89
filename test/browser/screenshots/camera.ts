import { createScanner } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';

import { openApp, pressControl, waitForText } from '../support/app';
import { capture } from '../support/capture';
import { moveToForeground, scanCode, setCameraPermission } from '../support/device';
import { delayRequests } from '../support/network';
import { test } from '../support/test';

test('camera access', async ({ page }) => {
  const campus = await createCampus();
  await openApp(page, campus, await createScanner(campus));

  await setCameraPermission(page, 'undetermined');
  await pressControl(page, 'Issue voucher');
  await waitForText(page, 'Scan with your camera');
  await capture(page, 'scanner-camera-undetermined');

  await setCameraPermission(page, 'denied');
  await moveToForeground(page);
  await waitForText(page, 'Camera access is needed');
  await capture(page, 'scanner-camera-denied');

  await pressControl(page, 'Turn on camera');
  await pressControl(page, 'Torch');
  await delayRequests(page, 'previewCardVoucher');
  await scanCode(page, '6001000417');
  await page.getByLabel('Checking the code').waitFor();
  await capture(page, 'scanner-camera-busy');

  await page.evaluate(() => window.automation.device.failCamera());
  await waitForText(page, "The camera didn't start");
  await capture(page, 'scanner-camera-failed');
});
