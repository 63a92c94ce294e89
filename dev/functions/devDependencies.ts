import { createEmulatorDependencies } from '@/test/fakes/emulatorDependencies';
import { createFileClock, getClockFilePath } from '@/test/fakes/fileClock';

import { DEV_PROJECT_ID } from '../emulatorAddress';

export const DEV_TIMEZONE = 'Africa/Johannesburg';

export const devClock = createFileClock(getClockFilePath(DEV_PROJECT_ID));

export function createDevDependencies() {
  return createEmulatorDependencies({ projectId: DEV_PROJECT_ID, clock: devClock });
}
