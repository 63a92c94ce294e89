import { constants } from 'node:os';

import { gracefulExit } from 'exit-hook';

/** Runs a command's `main`. A failure prints its message, runs the exit hooks and exits with 1. */
export function runScript(main: () => Promise<void>): void {
  let isInterrupted = false;

  // exit-hook listens only once. Without a lasting listener, execa raises the signal again and the
  // process ends before the hooks have finished.
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => {
      isInterrupted = true;
      gracefulExit(128 + constants.signals[signal]);
    });
  }

  main().catch((error: unknown) => {
    // The exit hooks stop the processes that `main` is waiting for, which makes it fail.
    if (isInterrupted) return;
    console.error(error instanceof Error ? error.message : error);
    gracefulExit(1);
  });
}
