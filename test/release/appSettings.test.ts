import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { ROOT_DIRECTORY } from '@/scripts/support/paths';

function readProjectFile(filePath: string) {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

test('.env.example lists exactly the settings that the app reads', () => {
  const source = readProjectFile('src/config/firebaseSettings.ts');

  const listedNames = Object.keys(parseEnv(readProjectFile('.env.example')));

  expect(listedNames.sort()).toEqual(source.match(/(?<=process\.env\.)\w+(?=,)/g).sort());
});
