import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { ROOT_DIRECTORY } from './support/paths';
import { assertProductionSources } from './support/productionSources';
import { runScript } from './support/runScript';

const PLATFORMS = ['ios', 'android'];

async function findSourceMap(platform: string): Promise<string> {
  const bundleDirectory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  if (!fileName) {
    throw new Error(`Expected a source map in ${bundleDirectory}, found none`);
  }
  return path.join(bundleDirectory, fileName);
}

runScript(async () => {
  const flags = ['--source-maps', ...PLATFORMS.map((platform) => `--platform=${platform}`)];
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(`The Hermes compiler has no linux-${process.arch} build: exporting JavaScript.`);
    flags.push('--no-bytecode');
  }

  await execa('expo', ['export', ...flags], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    preferLocal: true,
    stdio: 'inherit',
  });

  for (const platform of PLATFORMS) {
    await assertProductionSources(await findSourceMap(platform));
  }
  console.log('Built dist for iOS and Android, with nothing from dev/ or test/.');
});
