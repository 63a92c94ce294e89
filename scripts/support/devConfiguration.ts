import { parseArgs } from 'node:util';

import { getDevEmulatorAddress } from '@/dev/emulatorAddress';
import { getEmailListUrl } from '@/dev/panel/emailLinks';
import {
  ADMIN,
  MERCHANTS,
  SCANNER,
  STUDENTS,
  TEST_PASSWORD,
  UNREGISTERED_STUDENTS,
} from '@/dev/testLogins';

export const EXPO_PORT = 8081;

/** During breakfast and before the cut-off. */
export const CLOCK_START_TIME = '07:15';

const LOOPBACK_CONFIGURATION = {
  emulatorHost: '127.0.0.1',
  expoHost: 'localhost',
  deviceHint: 'Phone: npm run dev:lan. Simulator: npm run dev -- --ios (or --android).',
} as const;

const LAN_CONFIGURATION = {
  emulatorHost: '0.0.0.0',
  expoHost: 'lan',
  deviceHint: 'Scan the QR code below with Expo Go. Anyone on this Wi-Fi can reach the emulators.',
} as const;

export function getDevConfiguration(args: string[]) {
  const flag = { type: 'boolean' } as const;
  const { values } = parseArgs({ args, options: { lan: flag, ios: flag, android: flag } });
  return {
    ...(values.lan ? LAN_CONFIGURATION : LOOPBACK_CONFIGURATION),
    expoFlags: args.filter((arg) => arg !== '--lan'),
  };
}

export function formatDevInstructions(deviceHint: string, logFile: string): string {
  const { sipho } = UNREGISTERED_STUDENTS;
  return `
Skaftin is ready. The campus clock starts at ${CLOCK_START_TIME}, during breakfast.

  Open         http://localhost:${EXPO_PORT} in a browser window as narrow as a phone.
               ${deviceHint}
  Dev panel    The tab on the app's right edge switches login, moves the clock and simulates scans.
  Test logins  ${STUDENTS.lerato.email} (student), ${MERCHANTS.kotaCorner.email} (merchant),
               ${SCANNER.email}, ${ADMIN.email}. Password: ${TEST_PASSWORD}
  Register     ${sipho.email} (student number ${sipho.studentNumber}) is on the roster and free.
  Email links  Open them from the dev panel, or find them at
               ${getEmailListUrl(getDevEmulatorAddress('localhost', 'web'))}
  Server log   ${logFile}

Ctrl+C stops everything and discards the data.
`;
}
