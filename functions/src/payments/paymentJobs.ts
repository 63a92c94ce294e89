import type { ScheduledJob } from '../calls/scheduledJob';
import { expirePayments } from './expirePayments';

export const paymentJobs = {
  expirePayments: { schedule: '* * * * *', run: expirePayments },
} satisfies Record<string, ScheduledJob>;
