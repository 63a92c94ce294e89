import NetInfo from '@react-native-community/netinfo';

export interface NetworkService {
  /** Reports the current state, then every change. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}

export function createNetworkService(): NetworkService {
  // By default NetInfo polls a third-party host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while the state is unknown.
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
