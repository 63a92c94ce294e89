import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/scripts/support/paths';
import { assertProductionSources } from '@/scripts/support/productionSources';

let outputDirectory: string;

beforeEach(async () => {
  outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'skaftin-source-map-'));
});

afterEach(() => rm(outputDirectory, { recursive: true }));

async function writeSourceMap(sources: string[]) {
  const sourceMapFile = path.join(outputDirectory, 'index.js.map');
  await writeFile(sourceMapFile, JSON.stringify({ sources }));
  return sourceMapFile;
}

test('accepts production files and the test directory of a package', async () => {
  const sourceMapFile = await writeSourceMap(['/app/app.tsx', '/node_modules/yup/test/index.js']);

  await expect(assertProductionSources(sourceMapFile)).resolves.toBeUndefined();
});

test.each(['/dev/testLogins.ts', '/test/fakes/fakeDevice.tsx'])(
  'rejects an app bundle that contains %s',
  async (source) => {
    const sourceMapFile = await writeSourceMap(['/app/app.tsx', source]);

    await expect(assertProductionSources(sourceMapFile)).rejects.toThrow(source.slice(1));
  },
);

test('rejects a functions bundle that contains a fake', async () => {
  const fakeFile = path.join(ROOT_DIRECTORY, 'test/fakes/fileClock.ts');
  const sourceMapFile = await writeSourceMap([path.relative(outputDirectory, fakeFile)]);

  await expect(assertProductionSources(sourceMapFile)).rejects.toThrow('test/fakes/fileClock.ts');
});
