import { object } from 'yup';
import { campusMonthSchema } from '../fieldSchemas';
import type { DailyActivity, MonthlyReport, Reconciliation, ComparedWallet } from '../reports';
import type { CsvFile } from './contract';

export const reportRequestSchemas = {
  getCampusOverview: object({}),
  getReconciliation: object({}),
  getMonthlyReport: object({ month: campusMonthSchema }),
  exportMonthlyReport: object({ month: campusMonthSchema }),
};

export interface NamedMismatch extends ComparedWallet {
  /** `null` once the owner has deleted their account. */
  ownerName: string | null;
}

export interface LatestReconciliation {
  /** `null` until the first nightly run. */
  reconciliation: Reconciliation<NamedMismatch> | null;
  isOverdue: boolean;
}

export interface ReportResponses {
  /** `days` ends with today. */
  getCampusOverview: { days: DailyActivity[]; hasRoster: boolean };
  getReconciliation: LatestReconciliation;
  getMonthlyReport: MonthlyReport;
  exportMonthlyReport: CsvFile;
}
