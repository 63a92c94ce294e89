import { openSettings } from 'expo-linking';

export interface SystemSettingsService {
  openSettings(): Promise<void>;
}

export const systemSettings: SystemSettingsService = { openSettings };
