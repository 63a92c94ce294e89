import type { SettingsRefusalCode } from '@skaftin/domain/callables/settings';
import type { RefusalMessages } from './refusalMessage';

export const settingsMessages: RefusalMessages<SettingsRefusalCode> = {};
