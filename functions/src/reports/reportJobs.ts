import type { ScheduledJob } from '../calls/scheduledJob';

export const reportJobs = {} satisfies Record<string, ScheduledJob>;
