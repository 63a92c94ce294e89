import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context } from 'esbuild';
import { asyncExitHook } from 'exit-hook';

import { dependencies } from '@/functions/package.json';

import { ROOT_DIRECTORY } from './paths';

// Inside the workspace, so that a bundle resolves the same packages as functions/lib does.
const SOURCE_PARENT_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions/tmp');
const DISPOSE_TIMEOUT_MS = 5_000;

interface BundleOptions {
  /** Absolute, or relative to the repository root, as is `outputDirectory`. */
  entryPoint: string;
  outputDirectory: string;
  /** Rebuilds after every source change until `dispose` is called. */
  watch?: boolean;
}

export interface FunctionsBundle {
  dispose: () => Promise<void>;
}

export interface FunctionsSource extends FunctionsBundle {
  directory: string;
}

/** Writes `index.js` and its source map. The dependencies of functions/ stay external. */
export async function bundleFunctions(options: BundleOptions): Promise<FunctionsBundle> {
  const builder = await context({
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
  });

  try {
    await builder.rebuild();
  } catch (error) {
    await builder.dispose();
    throw error;
  }
  await (options.watch ? builder.watch() : builder.dispose());
  return { dispose: () => builder.dispose() };
}

/** Bundles `entryPoint` into a new `functionsDirectory` for `startEmulators`, deleted on exit. */
export async function createFunctionsSource(
  options: Omit<BundleOptions, 'outputDirectory'>,
): Promise<FunctionsSource> {
  await mkdir(SOURCE_PARENT_DIRECTORY, { recursive: true });
  const directory = await mkdtemp(path.join(SOURCE_PARENT_DIRECTORY, 'emulator-'));
  const removeDirectory = () => rm(directory, { recursive: true, force: true });
  const removeExitHook = asyncExitHook(removeDirectory, { wait: DISPOSE_TIMEOUT_MS });

  await writeFile(
    path.join(directory, 'package.json'),
    JSON.stringify({ private: true, main: 'index.js', dependencies }),
  );
  const bundle = await bundleFunctions({ ...options, outputDirectory: directory });

  async function dispose(): Promise<void> {
    await bundle.dispose();
    await removeDirectory();
    removeExitHook();
  }

  return { directory, dispose };
}
