import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build, context, type BuildOptions } from 'esbuild';

import { dependencies } from '@/functions/package.json';

import { FUNCTIONS_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { createTemporaryDirectory } from './temporaryDirectory';

interface BundleOptions {
  /** Absolute, or relative to the repository root, as is `outputDirectory`. */
  entryPoint: string;
  outputDirectory: string;
  /** Rebuilds after every source change until this process exits. */
  watch?: boolean;
}

/** Writes `index.js` and its source map. The dependencies of functions/ stay external. */
export async function bundleFunctions(options: BundleOptions): Promise<void> {
  const buildOptions: BuildOptions = {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [options.entryPoint],
    outfile: path.join(options.outputDirectory, 'index.js'),
    bundle: true,
    external: Object.keys(dependencies),
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    sourcemap: true,
    logLevel: 'warning',
  };

  await build(buildOptions);
  if (options.watch) await (await context(buildOptions)).watch();
}

/** Bundles `entryPoint` into a temporary `functionsDirectory` for `startEmulators`. */
export async function createFunctionsSource(options: Omit<BundleOptions, 'outputDirectory'>) {
  // Inside the workspace, so that the bundle resolves the same packages as functions/lib does.
  const directory = createTemporaryDirectory('emulator-', path.join(FUNCTIONS_DIRECTORY, 'tmp'));
  await writeFile(
    path.join(directory, 'package.json'),
    JSON.stringify({ private: true, main: 'index.js', dependencies }),
  );
  await bundleFunctions({ ...options, outputDirectory: directory });
  return { directory };
}
