import { gracefulExit } from 'exit-hook';

/** Runs a command's `main`. A failure prints its message, runs the exit hooks and exits with 1. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    gracefulExit(1);
  });
}
