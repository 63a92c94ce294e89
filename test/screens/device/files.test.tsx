import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFilesService } from '@/src/services/device/files';

// expo-file-system runs on the in-memory native module that jest-expo provides.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PAYOUT_FILE = { name: 'payouts.csv', mimeType: 'text/csv', text: 'Kota Corner,0012345678' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('dismissing the picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createFilesService().pickFile({ mimeTypes: ['text/csv'] })).toBeNull();
});

test('a picked file has its name, size and content', async () => {
  const copy = new File(Paths.cache, 'copy.csv');
  copy.write('a,b');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'roster.csv', uri: copy.uri }] });

  const file = await createFilesService().pickFile({ mimeTypes: ['text/csv'] });

  expect([file.name, file.sizeBytes, await file.readBase64()]).toEqual(['roster.csv', 3, 'YSxi']);
});

test('the share sheet receives the text', async () => {
  let sharedText;
  shareAsync.mockImplementationOnce(async (uri) => (sharedText = await new File(uri).text()));

  await createFilesService().shareTextFile(PAYOUT_FILE);

  expect(sharedText).toBe('Kota Corner,0012345678');
});

test('a path separator in the name stays out of the path', async () => {
  await createFilesService().shareTextFile({ ...PAYOUT_FILE, name: 'Fish/Chips 2027-02.csv' });

  expect(getSharedFile().uri).toMatch(/\/exports\/Fish-Chips-2027-02\.csv$/);
});

test('only Android keeps the file for the receiving app after the share sheet closes', async () => {
  await createFilesService().shareTextFile(PAYOUT_FILE);

  expect(getSharedFile().exists).toBe(Platform.select({ ios: false, android: true }));
});

test('no shared file remains after five minutes', async () => {
  await createFilesService().shareTextFile(PAYOUT_FILE);

  jest.advanceTimersByTime(300_000);

  expect(getSharedFile().exists).toBe(false);
});

test('start-up deletes a file whose sharing never ended', () => {
  shareAsync.mockReturnValueOnce(new Promise(() => undefined));
  createFilesService().shareTextFile(PAYOUT_FILE);

  createFilesService();

  expect(getSharedFile().exists).toBe(false);
});
