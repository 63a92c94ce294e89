import type { DeviceServices } from '@/src/services/device/deviceServices';
import type { HapticKind } from '@/src/services/device/haptics';
import type { SoundName } from '@/src/services/device/sounds';

import { createFakeCamera } from './fakeCamera';
import { createFakeDeviceAuthentication } from './fakeDeviceAuthentication';
import { createFakeFiles } from './fakeFiles';
import { createFakeSignInFlags, createFakeStorage } from './fakeStorage';
import { createListenerSet } from './listenerSet';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** An online phone with the camera allowed, whose owner confirms every authentication prompt. */
export function createFakeDevice() {
  const { service: camera, ...cameraControls } = createFakeCamera();
  const { service: deviceAuthentication, ...authenticationControls } =
    createFakeDeviceAuthentication();
  const { service: files, ...fileControls } = createFakeFiles();
  const connectivityListeners = createListenerSet<boolean>();
  const foregroundListeners = createListenerSet();
  const activeStateListeners = createListenerSet<boolean>();
  const storedItems = new Map<string, string>();
  const playedHaptics: HapticKind[] = [];
  const playedSounds: SoundName[] = [];
  const printedHtml: string[] = [];
  let isOnline = true;
  let isBrightnessMaximised = false;
  let isKeptAwake = false;
  let openedSettingsCount = 0;

  const services: DeviceServices = {
    appState: {
      subscribeToForeground: foregroundListeners.subscribe,
      subscribeToActiveState: activeStateListeners.subscribe,
    },
    camera,
    deviceAuthentication,
    display: {
      maximiseBrightness: async () => void (isBrightnessMaximised = true),
      restoreBrightness: async () => void (isBrightnessMaximised = false),
      keepAwake: async () => void (isKeptAwake = true),
      allowSleep: async () => void (isKeptAwake = false),
    },
    files,
    haptics: { playHaptic: (kind) => void playedHaptics.push(kind) },
    network: {
      subscribeToConnectivity(listener) {
        listener(isOnline);
        return connectivityListeners.subscribe(listener);
      },
    },
    printer: { printHtml: async (html) => void printedHtml.push(html) },
    random: { createUuid: () => crypto.randomUUID() },
    signInFlags: createFakeSignInFlags(),
    sounds: { playSound: (name) => void playedSounds.push(name) },
    storage: createFakeStorage(storedItems),
    systemSettings: { openSettings: async () => void (openedSettingsCount += 1) },
  };

  return {
    services,
    ...cameraControls,
    ...authenticationControls,
    ...fileControls,
    storedItems,
    playedHaptics,
    playedSounds,
    printedHtml,
    isBrightnessMaximised: () => isBrightnessMaximised,
    isKeptAwake: () => isKeptAwake,
    getOpenedSettingsCount: () => openedSettingsCount,
    /** Changes what the device reports; it does not block requests. */
    setOnline(value: boolean) {
      isOnline = value;
      connectivityListeners.emit(value);
    },
    moveToBackground: () => activeStateListeners.emit(false),
    moveToForeground() {
      activeStateListeners.emit(true);
      foregroundListeners.emit();
    },
  };
}
