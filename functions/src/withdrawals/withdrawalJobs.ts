import type { ScheduledJob } from '../calls/scheduledJob';

export const withdrawalJobs = {} satisfies Record<string, ScheduledJob>;
