// Lets Expo's config loader follow imports of TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { darkTheme, lightTheme } from './constants/theme';
import { version } from './package.json';

const APPLICATION_ID = 'za.co.skaftin.app';
// The app stores require a higher number for each upload.
const BUILD_NUMBER = 1;
const CAMERA_USAGE = 'Skaftin uses the camera to scan entry codes, shop codes and student cards.';
const FACE_ID_USAGE = 'Skaftin uses Face ID to confirm your payments.';

// Expo's project template and library manifests declare these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.WRITE_SETTINGS',
];

/** `imageDirectory` is relative to the directory of the app config that Expo loads. */
export function createAppConfig(imageDirectory: string): ExpoConfig {
  return {
    name: 'Skaftin',
    slug: 'skaftin',
    scheme: 'skaftin',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: lightTheme.colors.primary,
    icon: `${imageDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      // A backup would copy the Firebase session in AsyncStorage to another phone.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon.png`,
        monochromeImage: `${imageDirectory}/monochrome-icon.png`,
        backgroundColor: lightTheme.colors.primary,
      },
    },
    plugins: [
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      [
        'expo-camera',
        { cameraPermission: CAMERA_USAGE, microphonePermission: false, recordAudioAndroid: false },
      ],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_USAGE }],
      [
        'expo-splash-screen',
        {
          image: `${imageDirectory}/splash-light.png`,
          imageWidth: 128,
          backgroundColor: lightTheme.colors.background,
          dark: {
            image: `${imageDirectory}/splash-dark.png`,
            backgroundColor: darkTheme.colors.background,
          },
        },
      ],
    ],
  };
}

export default createAppConfig('./assets/images');
