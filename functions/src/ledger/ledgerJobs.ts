import type { ScheduledJob } from '../calls/scheduledJob';
import { expireBalances } from './expiry';
import { reconcileWallets } from './reconciliation';

export const ledgerJobs = {
  // Hourly, so that an interrupted run resumes before breakfast. A completed month costs two reads.
  expireBalances: { schedule: '1 * * * *', run: expireBalances },
  reconcileWallets: { schedule: '0 2 * * *', run: reconcileWallets },
} satisfies Record<string, ScheduledJob>;
