import type { CampusMonth } from '@skaftin/domain/campusTime';
import type { MonthlyReport } from '@skaftin/domain/reports';
import type { Call } from '../calls/call';
import { defineQuery } from '../calls/defineQuery';
import { formatCsv } from '../formatCsv';
import { readMerchantRevenue, readResidenceAdmissions } from './dailyTotals';
import { readFundsSummary } from './fundsSummary';
import { requireMonthPeriod } from './monthPeriod';
import { createReportRows } from './reportRows';

export const getMonthlyReport = defineQuery({
  name: 'getMonthlyReport',
  roles: ['admin'],
  run: readMonthlyReport,
});

export const exportMonthlyReport = defineQuery({
  name: 'exportMonthlyReport',
  roles: ['admin'],
  async run(call) {
    const report = await readMonthlyReport(call);
    const csv = await formatCsv(createReportRows(report, call.dateTime));
    return { fileName: `skaftin-report-${report.month}.csv`, csv };
  },
});

async function readMonthlyReport(call: Call<{ month: CampusMonth }>): Promise<MonthlyReport> {
  const { db } = call;
  const { month } = call.request;
  const period = requireMonthPeriod(call);
  const [funds, residences, merchants] = await Promise.all([
    readFundsSummary(db, period),
    readResidenceAdmissions(db, month),
    readMerchantRevenue(db, month),
  ]);
  return { month, funds, residences, merchants };
}
