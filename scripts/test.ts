import path from 'node:path';

import { execa } from 'execa';
import { gracefulExit } from 'exit-hook';

import { readLogTail } from './support/emulatorLog';
import { ROOT_DIRECTORY } from './support/paths';
import { runScript } from './support/runScript';
import { startTestEmulators } from './support/testEmulators';
import { readTestSummary } from './support/testSummary';

runScript(async () => {
  console.log('Starting the Firebase emulators...');
  const emulators = await startTestEmulators({ watch: false });
  const resultsFile = path.join(path.dirname(emulators.logFile), 'jest-results.json');

  const jest = await execa(
    'jest',
    ['--json', `--outputFile=${resultsFile}`, ...process.argv.slice(2)],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...emulators.environment },
      preferLocal: true,
      stdio: 'inherit',
      reject: false,
    },
  );

  const logTail = await readLogTail(emulators.logFile);
  if (jest.failed && logTail) {
    console.error(`\nEnd of the emulator log:\n${logTail}\n`);
  }
  console.log(await readTestSummary(resultsFile));
  gracefulExit(jest.failed ? 1 : 0);
});
