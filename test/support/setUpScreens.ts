import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { runCleanups } from './cleanup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's default is a 750-point window at 200% text size.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

setUpTests();
configure({ asyncUtilTimeout: 30_000 });

// Listeners and responses update state at moments that no test controls, so React schedules updates
// as it does on a phone. Testing Library still wraps each render and event in act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(runCleanups);
