import { readFirebaseSettings } from '@/src/config/firebaseSettings';

afterEach(() => jest.restoreAllMocks());

test('missing Firebase settings are named in the error', () => {
  jest.replaceProperty(process, 'env', {
    EXPO_PUBLIC_FIREBASE_API_KEY: ' ',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'campus',
    EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION: 'africa-south1',
  });

  expect(readFirebaseSettings).toThrow(
    'Missing Firebase settings: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID. See .env.example.',
  );
});

test('complete Firebase settings are returned', () => {
  jest.replaceProperty(process, 'env', {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'campus',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
    EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION: 'africa-south1',
  });

  expect(readFirebaseSettings()).toEqual({
    options: { apiKey: 'key', projectId: 'campus', appId: 'app' },
    functionsRegion: 'africa-south1',
  });
});
