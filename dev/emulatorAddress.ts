import { EMULATOR_PROJECT_ID, getCallableBasePath } from '@/test/fakes/emulatorProject';

export const DEV_EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

const LOOPBACK_HOST = '127.0.0.1';
// An Android emulator reaches its host's loopback interface at this address.
const ANDROID_EMULATOR_HOST = '10.0.2.2';

export interface EmulatorAddress {
  projectId: string;
  authUrl: string;
  firestoreUrl: string;
  /** A callable's URL is this, a slash and its name. */
  functionsUrl: string;
}

/** `hostUri` is the `host:port` that the bundle was loaded from. */
function getHostname(hostUri: string | undefined): string {
  return hostUri?.replace(/:\d+$/, '') ?? LOOPBACK_HOST;
}

/** True in a simulator or a browser on this computer, and false on a phone. */
export function isLoopback(hostUri: string | undefined): boolean {
  return [LOOPBACK_HOST, ANDROID_EMULATOR_HOST, 'localhost', '[::1]'].includes(
    getHostname(hostUri),
  );
}

export function getDevEmulatorAddress(
  hostUri: string | undefined,
  platform: string,
): EmulatorAddress {
  const loopbackHost = platform === 'android' ? ANDROID_EMULATOR_HOST : LOOPBACK_HOST;
  const origin = `http://${isLoopback(hostUri) ? loopbackHost : getHostname(hostUri)}`;
  return {
    projectId: EMULATOR_PROJECT_ID,
    authUrl: `${origin}:${DEV_EMULATOR_PORTS.auth}`,
    firestoreUrl: `${origin}:${DEV_EMULATOR_PORTS.firestore}`,
    functionsUrl: `${origin}:${DEV_EMULATOR_PORTS.functions}${getCallableBasePath(EMULATOR_PROJECT_ID)}`,
  };
}
