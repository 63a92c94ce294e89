import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createAutomationRoot } from './automation/automationRoot';
import { parseAutomationSettings } from './automation/automationSettings';
import { createDevRoot } from './devRoot';

const automationSettings = Platform.OS === 'web' ? parseAutomationSettings(location.search) : null;

registerRootComponent(
  automationSettings ? createAutomationRoot(automationSettings) : createDevRoot(),
);
