import { writeFile } from 'node:fs/promises';

import { chromium, type LaunchOptions, type Locator } from '@playwright/test';

/**
 * Launches a browser whose camera plays `feedFile`. The feed is a launch flag, so each phone needs
 * its own browser. Chromium reads the file each time that the camera starts.
 */
export async function launchPhone(launchOptions: LaunchOptions, feedFile: string) {
  const browser = await chromium.launch({
    ...launchOptions,
    args: [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${feedFile}`,
    ],
  });

  return {
    page: await browser.newPage(),
    close: () => browser.close(),

    /** Points the camera at the whole screen that shows `code`. Call it before the camera starts. */
    async aimCameraAt(code: Locator) {
      await code.waitFor();
      // One JPEG is a valid Motion JPEG stream.
      await writeFile(feedFile, await code.page().screenshot({ type: 'jpeg', scale: 'css' }));
    },
  };
}
