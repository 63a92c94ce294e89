import { startNetworkProxy } from '../fakes/networkProxy';
import { getEmulatorHosts } from './emulatorHosts';

export type EmulatorNetwork = Awaited<ReturnType<typeof startEmulatorNetwork>>;

/** One phone's connection to the emulators: a proxy for each, switched together. */
export async function startEmulatorNetwork() {
  const hosts = getEmulatorHosts();
  const auth = await startNetworkProxy(hosts.auth);
  const firestore = await startNetworkProxy(hosts.firestore);
  const functions = await startNetworkProxy(hosts.functions);
  const proxies = [auth, firestore, functions];

  return {
    auth,
    firestore,
    functions,
    setOnline(isOnline: boolean) {
      proxies.forEach((proxy) => proxy.setOnline(isOnline));
    },
    async close() {
      await Promise.all(proxies.map((proxy) => proxy.close()));
    },
  };
}
