import { rm } from 'node:fs/promises';
import path from 'node:path';

import { bundleFunctions } from './support/bundleFunctions';
import { ROOT_DIRECTORY } from './support/paths';
import { assertProductionSources } from './support/productionSources';
import { runScript } from './support/runScript';

runScript(async () => {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'functions/lib');
  await rm(outputDirectory, { recursive: true, force: true });
  await bundleFunctions({ entryPoint: 'functions/src/index.ts', outputDirectory });
  await assertProductionSources(path.join(outputDirectory, 'index.js.map'));
  console.log('Built functions/lib, with nothing from dev/ or test/.');
});
