import { rm } from 'node:fs/promises';
import path from 'node:path';

import { bundleFunctions } from './support/bundleFunctions';
import { writeFunctionsLockFile } from './support/functionsLockFile';
import { FUNCTIONS_DIRECTORY } from './support/paths';
import { assertProductionSources } from './support/productionSources';
import { runScript } from './support/runScript';

runScript(async () => {
  const outputDirectory = path.join(FUNCTIONS_DIRECTORY, 'lib');
  await rm(outputDirectory, { recursive: true, force: true });
  await bundleFunctions({ entryPoint: 'functions/src/index.ts', outputDirectory });
  await assertProductionSources(path.join(outputDirectory, 'index.js.map'));
  await writeFunctionsLockFile();
  console.log('Built functions/lib, with nothing from dev/ or test/.');
});
