import { accountJobs } from './accounts/accountJobs';
import { paymentJobs } from './payments/paymentJobs';
import { reportJobs } from './reports/reportJobs';
import { withdrawalJobs } from './withdrawals/withdrawalJobs';

export const scheduledJobs = { ...accountJobs, ...paymentJobs, ...reportJobs, ...withdrawalJobs };
