import type { ScheduledJob } from '../calls/scheduledJob';

export const accountJobs = {} satisfies Record<string, ScheduledJob>;
