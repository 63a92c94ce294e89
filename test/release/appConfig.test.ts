import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/scripts/support/paths';

let config;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  config = JSON.parse(output.toString());
});

function getAndroidPermissions({ isRemoved }) {
  return config._internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

function getInfoPlist() {
  return config._internal.modResults.ios.infoPlist;
}

test('the app ships under its own name and identifiers', () => {
  expect(config).toMatchObject({
    name: 'Skaftin',
    scheme: 'skaftin',
    ios: { bundleIdentifier: 'za.co.skaftin.app' },
    android: { package: 'za.co.skaftin.app' },
  });
});

test('Android requests only the permissions in use', () => {
  expect(getAndroidPermissions({ isRemoved: false })).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test.each(['READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'WRITE_EXTERNAL_STORAGE', 'WRITE_SETTINGS'])(
  'Android removes %s when a library declares it',
  (permission) => {
    expect(getAndroidPermissions({ isRemoved: true })).toContain(permission);
  },
);

test('iOS has usage strings for the camera and Face ID only', () => {
  const usageEntries = Object.entries(getInfoPlist()).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(usageEntries)).toEqual({
    NSCameraUsageDescription:
      'Skaftin uses the camera to scan entry codes, shop codes and student cards.',
    NSFaceIDUsageDescription: 'Skaftin uses Face ID to confirm your payments.',
  });
});

test('iOS declares no background mode', () => {
  expect(getInfoPlist()).not.toHaveProperty('UIBackgroundModes');
});

test('every icon and splash image exists', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
  const imagePaths = [
    config.icon,
    foregroundImage,
    monochromeImage,
    splash.image,
    splash.dark.image,
  ];

  expect(imagePaths.filter((file) => !existsSync(path.join(ROOT_DIRECTORY, file)))).toEqual([]);
});

test('expo-router is not linked, so app/ is an ordinary directory', () => {
  expect(config._internal.autolinkedModules).not.toContain('expo-router');
});
