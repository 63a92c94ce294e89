import NetInfo from '@react-native-community/netinfo';

import { createNetworkService } from '@/src/services/device/network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  { isConnected: true, expectedIsOnline: true },
  { isConnected: null, expectedIsOnline: true },
  { isConnected: false, expectedIsOnline: false },
])(
  'isConnected $isConnected reports isOnline $expectedIsOnline',
  ({ isConnected, expectedIsOnline }) => {
    const listener = jest.fn();
    NetInfo.addEventListener.mockImplementation((emit) =>
      emit({ isConnected, isInternetReachable: false }),
    );

    createNetworkService().subscribeToConnectivity(listener);

    expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
  },
);

test('reachability polling is off', () => {
  createNetworkService();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
