import type { ConsoleMessage, Page, Route } from '@playwright/test';

import type { CallableName } from '@skaftin/domain/callables';

/** A callable's name, or every request to that Firebase service. */
type RequestTarget = CallableName | 'auth' | 'firestore';

const SERVICE_URL_PATTERNS = {
  auth: /\/(identitytoolkit|securetoken)\.googleapis\.com\//,
  firestore: /\/google\.firestore\.v1\.Firestore\//,
};

// Chromium logs every 4xx response, and that is how Auth and the callables refuse a request.
const REFUSAL_MESSAGE = /^Failed to load resource: .* status of 4\d\d/;
const CONNECTION_FAILURE_MESSAGE =
  /net::ERR_INTERNET_DISCONNECTED|Could not reach Cloud Firestore backend/;

const pagesWithFaults = new WeakSet<Page>();

export function isExpectedNetworkMessage(message: ConsoleMessage) {
  if (REFUSAL_MESSAGE.test(message.text())) {
    return !message.location().url.startsWith(process.env.APP_URL);
  }
  return pagesWithFaults.has(message.page()) && CONNECTION_FAILURE_MESSAGE.test(message.text());
}

export async function setOnline(page: Page, isOnline: boolean) {
  pagesWithFaults.add(page);
  await page.context().setOffline(!isOnline);
  await page.evaluate((value) => window.automation.device.setOnline(value), isOnline);
}

/** Fails requests before they are sent, until the returned function is called. */
export function failRequests(page: Page, target: RequestTarget) {
  return interceptRequests(page, target, (route) => route.abort('internetdisconnected'));
}

/** Lets the server handle each call but loses its response, until the returned function is called. */
export function dropResponses(page: Page, target: CallableName) {
  return interceptRequests(page, target, async (route) => {
    await route.fetch();
    await route.abort('internetdisconnected');
  });
}

/** Holds requests until the returned function is called. */
export async function delayRequests(page: Page, target: RequestTarget) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await interceptRequests(page, target, (route) => released.then(() => route.fallback()));
  return releaseRequests;
}

async function interceptRequests(
  page: Page,
  target: RequestTarget,
  handleRoute: (route: Route) => Promise<void>,
) {
  const urlPattern = SERVICE_URL_PATTERNS[target] ?? new RegExp(`/${target}$`);
  pagesWithFaults.add(page);
  await page.route(urlPattern, handleRoute);
  return () => page.unroute(urlPattern, handleRoute);
}
