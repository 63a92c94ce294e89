import { accountJobs } from './accounts/accountJobs';
import { ledgerJobs } from './ledger/ledgerJobs';
import { paymentJobs } from './payments/paymentJobs';
import { withdrawalJobs } from './withdrawals/withdrawalJobs';

export const scheduledJobs = { ...accountJobs, ...paymentJobs, ...ledgerJobs, ...withdrawalJobs };
