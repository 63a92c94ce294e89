import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { CodeScanner } from '@/src/components/camera/CodeScanner';
import { Button } from '@/src/components/ui/Button';
import { ServicesContext } from '@/src/contexts/ServicesContext';
import { useCodeScanner } from '@/src/hooks/useCodeScanner';
import { createFakeDevice } from '@/test/fakes/fakeDevice';

const Stack = createNativeStackNavigator();

/** Pauses after each scan until Resume is pressed, as a screen that shows a result does. */
function ScannerScreen({ scannedTexts }) {
  const [isPaused, setIsPaused] = useState(false);
  const scanner = useCodeScanner({
    isPaused,
    onScan(text) {
      scannedTexts.push(text);
      setIsPaused(true);
    },
  });

  return (
    <CodeScanner
      scanner={scanner}
      codeKind="card"
      title="Issue voucher"
      hint="Scan a student card"
      footer={<Button label="Resume" onPress={() => setIsPaused(false)} />}
    />
  );
}

export async function renderCodeScanner({ permission = 'granted' } = {}) {
  const device = createFakeDevice();
  const navigation = createNavigationContainerRef();
  const scannedTexts = [];
  device.setCameraPermission(permission);

  await renderAsync(
    <ServicesContext value={device.services}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Scanner">
            {() => <ScannerScreen scannedTexts={scannedTexts} />}
          </Stack.Screen>
          <Stack.Screen name="Receipt">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );

  return { device, navigation, scannedTexts };
}

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}
