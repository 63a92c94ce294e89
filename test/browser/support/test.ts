import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

import { openApp } from './app';
import { monitorErrors } from './errorMonitor';
import { preserveMediaQueryEvents } from './mediaQueries';
import { launchPhone } from './phone';
import { installTimeoutGate } from './timeoutGate';

/** Playwright's `test`, which also fails on a console error or a request to another host. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  async browserErrors({}, runTest) {
    const errors = [];
    await runTest(errors);
    expect(errors, 'browser errors').toEqual([]);
  },

  async context({ context, browserErrors }, runTest) {
    await monitorErrors(context, browserErrors);
    await context.addInitScript(installTimeoutGate);
    await context.addInitScript(preserveMediaQueryEvents);
    await runTest(context);
  },

  /** `openPhone(campus, account?)` opens the app in a separate browser, with the real CameraView. */
  async openPhone({ launchOptions, browserErrors }, runTest, testInfo) {
    const phones = [];
    await runTest(async (campus, account) => {
      const phone = await launchPhone(launchOptions, testInfo.outputPath(`${randomUUID()}.mjpeg`));
      phones.push(phone);
      await monitorErrors(phone.page.context(), browserErrors);
      await phone.page.addInitScript(installTimeoutGate);
      await openApp(phone.page, campus, account, { cameraUse: 'required' });
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },
});
