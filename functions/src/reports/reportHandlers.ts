import { getCampusOverview } from './getCampusOverview';
import { getReconciliation } from './getReconciliation';
import { exportMonthlyReport, getMonthlyReport } from './monthlyReport';

export const reportHandlers = {
  getCampusOverview,
  getReconciliation,
  getMonthlyReport,
  exportMonthlyReport,
};
