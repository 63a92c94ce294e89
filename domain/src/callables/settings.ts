import { object } from 'yup';
import type { EpochMs } from '../campusTime';

export type SettingsRefusalCode = never;

export const settingsRequestSchemas = {
  getServerTime: object({}),
};

export interface SettingsResponses {
  getServerTime: { now: EpochMs };
}
