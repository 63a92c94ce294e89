import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/app';
import { createServices } from '@/src/services/services';

import { createDevDevice, type DeviceKind } from './device/devDevice';
import { getDevEmulatorAddress, isLoopback } from './emulatorAddress';
import { createEmulatorClients } from './emulatorClients';
import { DevPanel } from './panel/DevPanel';
import { createPanelCommands } from './panel/panelCommands';

function getDeviceKind(hostUri: string | undefined): DeviceKind {
  if (Platform.OS === 'web') return 'browser';
  return isLoopback(hostUri) ? 'simulator' : 'phone';
}

/** The app on the emulators of `npm run dev`, with the dev panel over it. */
export function createDevRoot() {
  const hostUri = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const address = getDevEmulatorAddress(hostUri, Platform.OS);
  const device = createDevDevice(getDeviceKind(hostUri));
  const clients = createEmulatorClients(address, device.services.storage);
  const services = createServices(clients, device.services);
  const commands = createPanelCommands(clients, address, device);

  return function DevRoot() {
    return (
      <SafeAreaProvider>
        <App services={services} />
        <DevPanel commands={commands} />
      </SafeAreaProvider>
    );
  };
}
