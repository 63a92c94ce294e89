import { appState, type AppStateService } from './appState';
import { camera, type CameraService } from './camera';
import { deviceAuthentication, type DeviceAuthenticationService } from './deviceAuthentication';
import { createDisplayService, type DisplayService } from './display';
import { createFilesService, type FilesService } from './files';
import { haptics, type HapticsService } from './haptics';
import { createNetworkService, type NetworkService } from './network';
import { printer, type PrinterService } from './printer';
import { random, type RandomService } from './random';
import { signInFlags, type SignInFlagsService } from './signInFlags';
import { createSoundsService, type SoundsService } from './sounds';
import { storage, type StorageService } from './storage';
import { systemSettings, type SystemSettingsService } from './systemSettings';

export interface DeviceServices {
  appState: AppStateService;
  camera: CameraService;
  deviceAuthentication: DeviceAuthenticationService;
  display: DisplayService;
  files: FilesService;
  haptics: HapticsService;
  network: NetworkService;
  printer: PrinterService;
  random: RandomService;
  signInFlags: SignInFlagsService;
  sounds: SoundsService;
  storage: StorageService;
  systemSettings: SystemSettingsService;
}

export function createDeviceServices(): DeviceServices {
  return {
    appState,
    camera,
    deviceAuthentication,
    display: createDisplayService(),
    files: createFilesService(),
    haptics,
    network: createNetworkService(),
    printer,
    random,
    signInFlags,
    sounds: createSoundsService(),
    storage,
    systemSettings,
  };
}
