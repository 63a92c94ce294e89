import type { ScheduledJob } from '../calls/scheduledJob';
import { resumeDeletions } from './deletionCleanup';
import { linkFreedRosterRows } from './rosterLinking';

export const accountJobs = {
  resumeDeletions: { schedule: '*/15 * * * *', run: resumeDeletions },
  linkFreedRosterRows: { schedule: '5 * * * *', run: linkFreedRosterRows },
} satisfies Record<string, ScheduledJob>;
