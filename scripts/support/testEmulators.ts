import { createFunctionsSource } from './bundleFunctions';
import { startEmulators } from './emulators';

/** Starts the emulators that the Jest and Playwright suites use, on free loopback ports. */
export async function startTestEmulators({ watch }: { watch: boolean }) {
  const source = await createFunctionsSource({
    entryPoint: 'test/support/functionsEntry.ts',
    watch,
  });
  return startEmulators({ host: '127.0.0.1', functionsDirectory: source.directory });
}
