import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/app/app';
import { createFirebaseClients } from '@/src/config/firebase';
import { readFirebaseSettings } from '@/src/config/firebaseSettings';
import { createDeviceServices } from '@/src/services/device/deviceServices';
import { createServices } from '@/src/services/services';

const device = createDeviceServices();
const firebase = createFirebaseClients(readFirebaseSettings(), device.storage);
const services = createServices(firebase, device);

registerRootComponent(() => (
  <SafeAreaProvider>
    <App services={services} />
  </SafeAreaProvider>
));
