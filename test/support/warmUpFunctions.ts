import { EMULATOR_PROJECT_ID, getCallableBasePath } from '../fakes/emulatorProject';
import { getEmulatorHosts } from './emulatorHosts';

/** Starts every Functions process up front: a cold start can outlast the app's request timeout. */
export default async function warmUpFunctions(): Promise<void> {
  const url = `http://${getEmulatorHosts().functions}${getCallableBasePath(EMULATOR_PROJECT_ID)}`;
  const processCount = Number(process.env.FUNCTIONS_EMULATOR_PARALLEL);
  await Promise.all(Array.from({ length: processCount }, () => fetch(url, { method: 'HEAD' })));
}
