import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createDisplayService } from '@/src/services/device/display';

jest.mock('expo-brightness');
jest.mock('expo-keep-awake');

// Android hands control back to the system; iOS can only set the earlier level.
const RESTORED_BRIGHTNESS = Platform.select({ ios: 0.4, android: 'system' });

function mockScreen() {
  const state = { brightness: 0.4, keepAwakeTags: new Set() };
  Brightness.getBrightnessAsync.mockImplementation(async () => state.brightness);
  Brightness.setBrightnessAsync.mockImplementation(async (level) => (state.brightness = level));
  Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => {
    if (Platform.OS === 'android') state.brightness = 'system';
  });
  activateKeepAwakeAsync.mockImplementation(async (tag) => state.keepAwakeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => state.keepAwakeTags.delete(tag));
  return state;
}

test('maximiseBrightness sets full brightness', async () => {
  const state = mockScreen();

  await createDisplayService().maximiseBrightness();

  expect(state.brightness).toBe(1);
});

test.each([
  [['maximise', 'restore']],
  [['maximise', 'maximise', 'restore']],
  [['maximise', 'restore', 'maximise', 'restore', 'restore']],
])('overlapping calls %j restore the brightness', async (verbs) => {
  const state = mockScreen();
  const display = createDisplayService();

  await Promise.all(verbs.map((verb) => display[`${verb}Brightness`]()));

  expect(state.brightness).toBe(RESTORED_BRIGHTNESS);
});

test('a brightness failure does not prevent keepAwake', async () => {
  const state = mockScreen();
  Brightness.setBrightnessAsync.mockRejectedValueOnce(new Error('No current activity'));
  const display = createDisplayService();

  await Promise.all([display.maximiseBrightness(), display.keepAwake()]);

  expect(state.keepAwakeTags.size).toBe(1);
});

test('allowSleep releases keepAwake', async () => {
  const state = mockScreen();
  const display = createDisplayService();
  await display.keepAwake();

  await display.allowSleep();

  expect(state.keepAwakeTags.size).toBe(0);
});
