import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { fontAssets } from '@/constants/fonts';
import { ErrorBoundary } from '@/src/components/ui/ErrorBoundary';
import { ServicesContext } from '@/src/contexts/ServicesContext';
import type { Services } from '@/src/services/services';
import { createStore } from '@/src/store/store';
import { RootNavigator } from './navigation/root-navigator';

preventAutoHideAsync();

interface AppProps {
  services: Services;
}

/** The entry point supplies `services` and a surrounding `SafeAreaProvider`. */
export function App({ services }: AppProps) {
  const [store] = useState(() => createStore(services));
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
