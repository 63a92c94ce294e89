import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

const NON_PRODUCTION_DIRECTORIES = ['dev', 'test'];

/** Throws if the source map at `sourceMapFile` lists a file from dev/ or test/. */
export async function assertProductionSources(sourceMapFile: string): Promise<void> {
  const { sources }: { sources: string[] } = JSON.parse(await readFile(sourceMapFile, 'utf8'));
  const forbiddenSources = sources
    .map((source) => getRepositoryPath(source, sourceMapFile))
    .filter((source) => NON_PRODUCTION_DIRECTORIES.some((name) => source.startsWith(`${name}/`)));

  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapFile} lists non-production files: ${forbiddenSources.join(', ')}`);
  }
}

// Metro writes a source as "/path/from/the/root", and esbuild relative to the source map.
function getRepositoryPath(source: string, sourceMapFile: string): string {
  const baseDirectory = source.startsWith('/') ? ROOT_DIRECTORY : path.dirname(sourceMapFile);
  return path.relative(ROOT_DIRECTORY, path.join(baseDirectory, source)).replaceAll(path.sep, '/');
}
