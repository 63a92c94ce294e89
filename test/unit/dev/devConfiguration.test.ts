import { getDevConfiguration } from '@/scripts/support/devConfiguration';

test('by default every server stays on loopback', () => {
  expect(getDevConfiguration([])).toMatchObject({
    emulatorHost: '127.0.0.1',
    expoHost: 'localhost',
  });
});

test('--lan opens the emulators and Expo to the local network', () => {
  expect(getDevConfiguration(['--lan'])).toMatchObject({
    emulatorHost: '0.0.0.0',
    expoHost: 'lan',
  });
});

test('--android is passed on to Expo', () => {
  expect(getDevConfiguration(['--lan', '--android']).expoFlags).toEqual(['--android']);
});

test('an unknown option is refused by name', () => {
  expect(() => getDevConfiguration(['--tunnel'])).toThrow("Unknown option '--tunnel'");
});
