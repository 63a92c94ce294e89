import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '@/scripts/support/paths';

import { holdTimeouts, releaseTimeouts } from './timeoutGate';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

// A resize needs a frame each for the event, the render, onLayout and the render after it.
const LAYOUT_FRAME_COUNT = 6;

// Light is last, so that a scenario continues in its initial scheme and viewport.
const VARIANTS = [
  { suffix: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { suffix: 'small', colorScheme: 'light', viewport: SMALL_VIEWPORT },
  { suffix: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT },
] as const;

/**
 * Writes `screenshots/<name>-{light,dark,small}.png`, where `name` is `<role>-<screen>-<state>`.
 * A state that ends on a timeout, such as a verdict, lasts until all three are written.
 */
export async function capture(page: Page, name: string) {
  await holdTimeouts(page);
  for (const { suffix, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitForLayout(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}-${suffix}.png`),
      animations: 'disabled',
      // A phone draws no focus outline.
      style: ':focus { outline: none !important; }',
    });
  }
  await releaseTimeouts(page);
}

function waitForLayout(page: Page) {
  return page.evaluate(async (frameCount) => {
    await document.fonts.ready;
    for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);
}
