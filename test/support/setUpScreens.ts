import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { runCleanups } from './cleanup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 30_000 });

// Listeners and responses update state at moments that no test controls, so React schedules updates
// as it does on a phone. Testing Library still wraps each render and event in act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(runCleanups);
