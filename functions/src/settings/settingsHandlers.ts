import { getServerTime } from './getServerTime';

export const settingsHandlers = { getServerTime };
