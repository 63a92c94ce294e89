import { createPayoutBatch } from './createPayoutBatch';
import { exportPayoutBatch } from './exportPayoutBatch';
import { markWithdrawalFailed, markWithdrawalPaid } from './markWithdrawal';
import {
  getPayoutBatch,
  getPayoutSummary,
  listPayoutBatches,
  previewPayoutBatch,
} from './payoutQueries';
import { requestWithdrawal } from './requestWithdrawal';
import { saveBankAccount } from './saveBankAccount';

export const withdrawalHandlers = {
  saveBankAccount,
  requestWithdrawal,
  getPayoutSummary,
  previewPayoutBatch,
  createPayoutBatch,
  listPayoutBatches,
  getPayoutBatch,
  exportPayoutBatch,
  markWithdrawalPaid,
  markWithdrawalFailed,
};
