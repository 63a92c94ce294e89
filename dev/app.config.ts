// Lets Expo's config loader follow imports of TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

const IMAGE_DIRECTORY = '../assets/images';

export default {
  ...createAppConfig(IMAGE_DIRECTORY),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: `${IMAGE_DIRECTORY}/icon.png` },
} satisfies ExpoConfig;
