import { appState } from '@/src/services/device/appState';
import type { DeviceServices } from '@/src/services/device/deviceServices';
import { createNetworkService } from '@/src/services/device/network';
import { createSoundsService } from '@/src/services/device/sounds';
import { createFakeDevice } from '@/test/fakes/fakeDevice';

import { configureLocalBarcodeDecoder } from './barcodeDecoder';
import { browserFiles, browserPrinter } from './browserFiles';
import { browserSignInFlags, browserStorage } from './browserStorage';

/** Fakes cover what a browser lacks: a screen lock, brightness, haptics and system settings. */
export function createBrowserDeviceServices(): DeviceServices {
  configureLocalBarcodeDecoder();

  return {
    ...createFakeDevice().services,
    appState,
    files: browserFiles,
    network: createNetworkService(),
    printer: browserPrinter,
    signInFlags: browserSignInFlags,
    sounds: createSoundsService(),
    storage: browserStorage,
  };
}
