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
  });

  async function stop(): Promise<void> {
    await emulators.stop();
    await source.dispose();
  }

  return { ...emulators, stop };
}
