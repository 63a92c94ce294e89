import { defineConfig } from '@playwright/test';

import { PHONE_VIEWPORT } from './support/capture';

export default defineConfig({
  tsconfig: '../../tsconfig.json',
  globalSetup: '../support/warmUpFunctions.ts',
  fullyParallel: true,
  workers: 1,
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: process.env.APP_URL,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    // Not the campus timezone, so a screen that uses the device's timezone shows a wrong time.
    timezoneId: 'Pacific/Pago_Pago',
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      testMatch: '*.ts',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
