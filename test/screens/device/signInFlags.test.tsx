import NativeSecureStore from 'expo-secure-store/build/ExpoSecureStore';

import { signInFlags } from '@/src/services/device/signInFlags';

// Only the native layer is replaced, so expo-secure-store still validates the key.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    getValueWithKeyAsync: jest.fn(async (key) => values.get(key) ?? null),
    setValueWithKeyAsync: async (value, key) => values.set(key, value),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});

test('a saved user id can be read', async () => {
  await signInFlags.saveLastUserId('user-1');

  expect(await signInFlags.getLastUserId()).toBe('user-1');
});

test('a cleared user id reads as null', async () => {
  await signInFlags.saveLastUserId('user-1');

  await signInFlags.clearLastUserId();

  expect(await signInFlags.getLastUserId()).toBeNull();
});

test('an unreadable keystore reads as null', async () => {
  await signInFlags.saveLastUserId('user-1');
  NativeSecureStore.getValueWithKeyAsync.mockRejectedValueOnce(new Error('Could not decrypt'));

  expect(await signInFlags.getLastUserId()).toBeNull();
});
