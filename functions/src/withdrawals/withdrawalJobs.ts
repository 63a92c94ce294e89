import type { ScheduledJob } from '../calls/scheduledJob';
import { resubmitWithdrawals } from './submitWithdrawal';

export const withdrawalJobs = {
  resubmitWithdrawals: { schedule: '*/5 * * * *', run: resubmitWithdrawals },
} satisfies Record<string, ScheduledJob>;
