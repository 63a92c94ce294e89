import { getCallableBasePath, getEmulatorHosts } from './emulatorHosts';

/** Starts every Functions process up front: a cold start can outlast the app's request timeout. */
export default async function warmUpFunctions(): Promise<void> {
  const url = `http://${getEmulatorHosts().functions}${getCallableBasePath('demo-warm-up')}`;
  const processCount = Number(process.env.FUNCTIONS_EMULATOR_PARALLEL);
  await Promise.all(Array.from({ length: processCount }, () => fetch(url, { method: 'HEAD' })));
}
