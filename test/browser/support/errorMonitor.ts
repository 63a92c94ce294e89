import type { BrowserContext } from '@playwright/test';

import { isExpectedNetworkMessage } from './network';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

// The Firestore SDK requests this image after a transport error, to test the connection.
const CONNECTIVITY_PROBE_URL = /\/images\/cleardot\.gif/;

/** Appends each console error, uncaught exception and request to another host to `errors`. */
export async function monitorErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (message.type() !== 'error' || isExpectedNetworkMessage(message)) return;
    errors.push(`${message.text()} (${message.location().url.split('?')[0]})`);
  });
  await context.route(
    ({ hostname }) => !LOOPBACK_HOSTNAMES.includes(hostname),
    (route) => {
      errors.push(`Blocked a request to ${route.request().url()}`);
      return route.abort();
    },
  );
  await context.route(CONNECTIVITY_PROBE_URL, (route) => route.fulfill({ status: 204 }));
}
