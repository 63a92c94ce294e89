import type { FirebaseOptions } from 'firebase/app';

export interface FirebaseSettings {
  options: FirebaseOptions;
  functionsRegion: string | undefined;
}

/** Throws an error that names every missing variable. */
export function readFirebaseSettings(): FirebaseSettings {
  // Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION,
  };
  const missingNames = Object.entries(variables)
    .filter(([, value]) => !value?.trim())
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`Missing Firebase settings: ${missingNames.join(', ')}. See .env.example.`);
  }
  return {
    options: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    functionsRegion: variables.EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION,
  };
}
