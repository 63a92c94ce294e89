import type { ScheduledJob } from '../calls/scheduledJob';

export const paymentJobs = {} satisfies Record<string, ScheduledJob>;
