import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

export function createConnectionService(firestore: Firestore) {
  return {
    /** Listeners can stall after the app was in the background, and they back off while offline. */
    async restartConnection(): Promise<void> {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
