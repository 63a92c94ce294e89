import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { execa } from 'execa';
import { gracefulExit } from 'exit-hook';
import which from 'which';

import { findFreePort } from './emulatorPorts';
import { buildWebBundle, startExpoServer } from './expoServer';
import { ROOT_DIRECTORY } from './paths';
import { startTestEmulators } from './testEmulators';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!chromiumPath) {
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}

/** Reuses the emulators of `npm run emulators` when their variables are set. */
async function prepareEmulatorEnvironment(): Promise<Record<string, string>> {
  if (process.env.FUNCTIONS_EMULATOR_HOST) return {};
  return (await startTestEmulators({ watch: false })).environment;
}

/** Serves the dev entry's web bundle, built with the `expo start` options in `flags`. */
export async function serveApp(flags: string[] = []): Promise<string> {
  const port = await findFreePort('localhost');
  const { url } = await startExpoServer({ host: 'localhost', port, isInteractive: false, flags });
  await buildWebBundle(url);
  return url;
}

/** Runs one Playwright project with this command's arguments, stops the servers and exits. */
export async function runPlaywright(project: 'flows' | 'screenshots'): Promise<void> {
  const chromiumPath = findChromium();
  console.log('Starting the Firebase emulators and bundling the app...');
  const [environment, appUrl] = await Promise.all([prepareEmulatorEnvironment(), serveApp()]);

  // Playwright empties its output directory first, so concurrent runs cannot share one.
  const outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'skaftin-browser-'));
  const options = ['--config=test/browser', `--project=${project}`, `--output=${outputDirectory}`];
  const playwright = await execa('playwright', ['test', ...options, ...process.argv.slice(2)], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment, APP_URL: appUrl, CHROMIUM_PATH: chromiumPath },
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });

  if (!playwright.failed) await rm(outputDirectory, { recursive: true, force: true });
  gracefulExit(playwright.failed ? 1 : 0);
}
