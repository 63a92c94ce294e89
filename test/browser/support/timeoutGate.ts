import type { Page } from '@playwright/test';

/** Keeps a state that ends on a timeout, such as a verdict, on screen until `releaseTimeouts`. */
export function holdTimeouts(page: Page) {
  return page.evaluate(() => window.timeoutGate.close());
}

export function releaseTimeouts(page: Page) {
  return page.evaluate(() => window.timeoutGate.open());
}

/** Runs in the page. While the gate is closed, timeouts of a second or more wait for it to open. */
export function installTimeoutGate() {
  const MIN_GATED_DELAY_MS = 1000;
  const { setTimeout: setNativeTimeout, clearTimeout: clearNativeTimeout } = window;
  const deferredCallbacks = new Map();
  let isClosed = false;

  window.setTimeout = (callback, delayMs = 0, ...args) => {
    const timerId = setNativeTimeout(() => {
      if (isClosed && delayMs >= MIN_GATED_DELAY_MS) {
        deferredCallbacks.set(timerId, () => callback(...args));
      } else {
        callback(...args);
      }
    }, delayMs);
    return timerId;
  };

  window.clearTimeout = (timerId) => {
    deferredCallbacks.delete(timerId);
    clearNativeTimeout(timerId);
  };

  window.timeoutGate = {
    close() {
      isClosed = true;
    },
    open() {
      isClosed = false;
      deferredCallbacks.forEach((callback) => callback());
      deferredCallbacks.clear();
    },
  };
}
