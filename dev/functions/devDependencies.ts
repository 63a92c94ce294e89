import { createProjectDependencies } from '@/test/fakes/emulatorDependencies';
import { EMULATOR_PROJECT_ID } from '@/test/fakes/emulatorProject';

export const DEV_TIMEZONE = 'Africa/Johannesburg';

export function createDevDependencies() {
  return createProjectDependencies(EMULATOR_PROJECT_ID);
}
