import { getDevEmulatorAddress } from '@/dev/emulatorAddress';

test.each([
  ['an iPhone', '192.168.1.20:8081', 'ios', '192.168.1.20'],
  ['an Android phone', '192.168.1.20:8081', 'android', '192.168.1.20'],
  ['an iOS simulator', '127.0.0.1:8081', 'ios', '127.0.0.1'],
  ['an Android emulator', '127.0.0.1:8081', 'android', '10.0.2.2'],
  ['an Android emulator', 'localhost:8081', 'android', '10.0.2.2'],
  ['an Android emulator', '10.0.2.2:8081', 'android', '10.0.2.2'],
  ['a browser', 'localhost:8081', 'web', '127.0.0.1'],
])('%s that loaded from %s on %s finds the emulators at %s', (_device, hostUri, platform, host) => {
  expect(getDevEmulatorAddress(hostUri, platform)).toEqual({
    projectId: 'demo-skaftin',
    authUrl: `http://${host}:9099`,
    firestoreUrl: `http://${host}:8080`,
    functionsUrl: `http://${host}:5001/demo-skaftin/us-central1/routeCallable/demo-skaftin`,
  });
});
