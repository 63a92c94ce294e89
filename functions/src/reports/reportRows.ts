import type { CampusDateTime } from '@skaftin/domain/campusTime';
import {
  getAdmissionTotal,
  getFundsIdentity,
  getNetRevenueCents,
  type MerchantRevenue,
  type MonthlyReport,
  type ResidenceAdmissions,
} from '@skaftin/domain/reports';
import { formatCsvAmount, type CsvCell } from '../formatCsv';

/** Lays out `report` as three tables, separated by blank rows. */
export function createReportRows(report: MonthlyReport, createdAt: CampusDateTime): CsvCell[][] {
  const { movements, holdings, differenceCents } = getFundsIdentity(report.funds);
  const fundsLines = [...movements.lines, movements.total, ...holdings.lines, holdings.total];
  return [
    ['Skaftin monthly report', report.month],
    ['Created', `${createdAt.date} ${createdAt.time}`],
    [],
    ['Voucher money', 'Amount'],
    ...fundsLines.map(({ label, amountCents }) => [label, formatCsvAmount(amountCents)]),
    ['Difference', formatCsvAmount(differenceCents)],
    [],
    ['Dining hall', 'Breakfast', 'Lunch', 'Dinner', 'Meals'],
    ...report.residences.map(createResidenceRow),
    [],
    ['Shop', 'Payments', 'Received', 'Refunded', 'Takings'],
    ...report.merchants.map(createMerchantRow),
  ];
}

function createResidenceRow(residence: ResidenceAdmissions): CsvCell[] {
  const { name, breakfast, lunch, dinner } = residence;
  return [name, breakfast, lunch, dinner, getAdmissionTotal(residence)];
}

function createMerchantRow(merchant: MerchantRevenue): CsvCell[] {
  const amounts = [merchant.paymentCents, merchant.refundCents, getNetRevenueCents(merchant)];
  return [merchant.shopName, merchant.paymentCount, ...amounts.map(formatCsvAmount)];
}
