import { storage } from '@/src/services/device/storage';
import { createFakeStorage } from '@/test/fakes/fakeStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

describe.each([
  ['real', storage],
  ['fake', createFakeStorage(new Map())],
])('%s storage', (_name, service) => {
  test('a missing key reads as null', async () => {
    expect(await service.getItem('missing')).toBeNull();
  });

  test('multiRemove keeps the other keys', async () => {
    await service.setItem('wallet', '4500');
    await service.setItem('history', '[]');

    await service.multiRemove(['history']);

    expect(await service.getAllKeys()).toEqual(['wallet']);
  });
});
