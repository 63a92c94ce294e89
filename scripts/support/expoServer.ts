import path from 'node:path';

import { execa } from 'execa';
import { asyncExitHook } from 'exit-hook';
import waitFor from 'p-wait-for';

import { ROOT_DIRECTORY } from './paths';

const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 10_000;

interface ExpoServerOptions {
  host: 'localhost' | 'lan';
  port: number;
  /** Shows Expo's output and reloads after each edit. */
  isInteractive: boolean;
  /** Further flags for `expo start`. */
  flags?: string[];
}

/** Serves the dev entry, and resolves once Metro answers. It stops when this process exits. */
export async function startExpoServer({
  host,
  port,
  isInteractive,
  flags = [],
}: ExpoServerOptions) {
  const url = `http://localhost:${port}`;
  const expo = execa('expo', ['start', '--go', '--host', host, '--port', String(port), ...flags], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: {
      ...process.env,
      // Expo's --offline flag would force LAN mode.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_METRO_LAZY: '1',
      // Even offline, Expo otherwise downloads React Native DevTools and announces itself over mDNS.
      EXPO_UNSTABLE_HEADLESS: '1',
      ...(!isInteractive && { CI: '1' }),
    },
    preferLocal: true,
    stdio: isInteractive ? 'inherit' : 'pipe',
    reject: false,
  });

  async function stop(): Promise<void> {
    expo.kill();
    await expo;
  }

  async function isReady(): Promise<boolean> {
    if (expo.exitCode !== null) {
      throw new Error(`Expo exited with code ${expo.exitCode}.\n${(await expo).stderr ?? ''}`);
    }
    const response = await fetch(`${url}/status`).catch(() => null);
    return response?.ok ?? false;
  }

  asyncExitHook(stop, { wait: STOP_TIMEOUT_MS });
  await waitFor(isReady, { interval: 250, timeout: START_TIMEOUT_MS });

  return { url, waitForExit: async () => (await expo).exitCode };
}

/** Returns the `exp://` URL that opens the app in Expo Go. Headless mode does not print it. */
export async function fetchExpoGoUrl(serverUrl: string): Promise<string> {
  const response = await fetch(`${serverUrl}/_expo/open?platform=ios`);
  const { url }: { url: string } = await response.json();
  return url;
}

/** Builds the browser bundle before a page asks for it, and throws Metro's message if it fails. */
export async function buildWebBundle(serverUrl: string): Promise<void> {
  const html = await (await fetch(serverUrl, { headers: { accept: 'text/html' } })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`Expected a script element in the page at ${serverUrl}`);

  const response = await fetch(new URL(bundlePath, serverUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`The app failed to bundle:\n${JSON.parse(body).message}`);
}
