import { createFunctionsSource } from './bundleFunctions';
import { startEmulators, type Emulators } from './emulators';

/** Starts the emulators that the Jest suites use, on free loopback ports. */
export async function startTestEmulators({ watch }: { watch: boolean }): Promise<Emulators> {
  const source = await createFunctionsSource({
    entryPoint: 'test/support/functionsEntry.ts',
    watch,
  });
  const emulators = await startEmulators({
    host: '127.0.0.1',
    functionsDirectory: source.directory,
    // Leaves room for the other Jest workers while some calls wait on a Firestore lock.
    environment: { FUNCTIONS_EMULATOR_PARALLEL: '8' },
  });

  async function stop(): Promise<void> {
    await emulators.stop();
    await source.dispose();
  }

  return { ...emulators, stop };
}
