import { signInWithEmailAndPassword } from 'firebase/auth';

import { App } from '@/app/app';
import { createServices } from '@/src/services/services';
import { createFakeDevice } from '@/test/fakes/fakeDevice';

import { configureLocalBarcodeDecoder } from '../device/barcodeDecoder';
import { browserSignInFlags, browserStorage } from '../device/browserStorage';
import { createDevPreview } from '../device/devPreview';
import { createEmulatorClients } from '../emulatorClients';
import type { AutomationSettings } from './automationSettings';
import { PhoneSafeArea } from './PhoneSafeArea';

/** The app on a fake device that a browser test controls through `window.automation`. */
export function createAutomationRoot({ address, cameraUse }: AutomationSettings) {
  const device = createFakeDevice();
  const { camera } = device.services;
  const clients = createEmulatorClients(address, browserStorage);
  const services = createServices(clients, {
    ...device.services,
    camera: { ...camera, Preview: createDevPreview(camera.Preview, cameraUse) },
    signInFlags: browserSignInFlags,
    storage: browserStorage,
  });

  configureLocalBarcodeDecoder();
  window.automation = {
    device,
    async signIn(email, password) {
      await signInWithEmailAndPassword(clients.auth, email, password);
    },
  };

  return function AutomationRoot() {
    return (
      <PhoneSafeArea>
        <App services={services} />
      </PhoneSafeArea>
    );
  };
}
