import { scheduledJobs } from '@/functions/src/scheduledJobs';
import { expireBalances } from '../model/monthEnd';
import { expirePayments } from '../model/payments';
import type { Simulation } from '../simulation';

/** Jobs run at random times, so a run can be early, late or a repetition. */
export const jobOperations = [
  { weight: 2, run: runPaymentExpiry },
  { weight: 4, run: runBalanceExpiry },
];

async function runPaymentExpiry({ campus, model }: Simulation) {
  await scheduledJobs.expirePayments.run(campus.dependencies);
  expirePayments(model);
}

async function runBalanceExpiry({ campus, model }: Simulation) {
  await scheduledJobs.expireBalances.run(campus.dependencies);
  expireBalances(model);
}
