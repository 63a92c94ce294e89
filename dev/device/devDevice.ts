import { createDeviceServices, type DeviceServices } from '@/src/services/device/deviceServices';
import { createFakeCamera } from '@/test/fakes/fakeCamera';
import { createFakeDeviceAuthentication } from '@/test/fakes/fakeDeviceAuthentication';
import { createListenerSet } from '@/test/fakes/listenerSet';

import { createBrowserDeviceServices } from './browserDevice';
import { createDevPreview } from './devPreview';

export type DeviceKind = 'phone' | 'simulator' | 'browser';
export type DevDevice = ReturnType<typeof createDevDevice>;

const SERVICE_FACTORIES: Record<DeviceKind, () => DeviceServices> = {
  phone: createDeviceServices,
  simulator: () => ({
    ...createDeviceServices(),
    deviceAuthentication: createFakeDeviceAuthentication().service,
  }),
  browser: createBrowserDeviceServices,
};

/** The device services for `kind`, with the controls that the dev panel needs. */
export function createDevDevice(kind: DeviceKind) {
  const baseServices = SERVICE_FACTORIES[kind]();
  const fakeCamera = createFakeCamera();
  const foregroundListeners = createListenerSet();
  baseServices.appState.subscribeToForeground(foregroundListeners.emit);

  const services: DeviceServices = {
    ...baseServices,
    appState: { ...baseServices.appState, subscribeToForeground: foregroundListeners.subscribe },
    camera: {
      ...baseServices.camera,
      Preview: createDevPreview(
        fakeCamera.service.Preview,
        kind === 'phone' ? 'required' : 'optional',
      ),
    },
  };

  return {
    services,
    isCameraMounted: fakeCamera.isCameraMounted,
    simulateScan: fakeCamera.scan,
    /** The app reloads its data, and the server time with it, on every return to the foreground. */
    simulateForeground: () => foregroundListeners.emit(),
  };
}
