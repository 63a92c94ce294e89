import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

interface JestResults {
  numPassedTests: number;
  numFailedTests: number;
  numRuntimeErrorTestSuites: number;
}

/** Summarises Jest's `--json` output. A test file that fails to load counts as one failure. */
export async function readTestSummary(resultsFile: string): Promise<string> {
  if (!existsSync(resultsFile)) {
    return 'Jest ended without results.';
  }
  const results: JestResults = JSON.parse(await readFile(resultsFile, 'utf8'));
  const failedCount = results.numFailedTests + results.numRuntimeErrorTestSuites;
  return `${results.numPassedTests} passed, ${failedCount} failed`;
}
