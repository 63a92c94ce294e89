import { getCampusDateTime, getFirstDate, getLastDate, getMonth } from '@skaftin/domain/campusTime';
import type { HistoryEntry, LedgerEntryKind } from '@skaftin/domain/ledger';
import { defineQuery } from '../calls/defineQuery';
import { formatCsv, formatCsvAmount, type CsvCell } from '../formatCsv';
import { requireMonthPeriod } from '../reports/monthPeriod';
import {
  assertWithinEntryLimit,
  readOpeningBalanceCents,
  readStatementEntries,
} from './statementReads';

const HEADER_ROW = ['Date', 'Time', 'Description', 'Student', 'Reference', 'Amount', 'Balance'];

const DESCRIPTIONS: Record<LedgerEntryKind, string> = {
  payment: 'Payment',
  refund: 'Refund',
  withdrawal: 'Withdrawal',
  withdrawal_reversal: 'Withdrawal returned',
  voucher_credit: 'Lunch voucher',
  voucher_cancel: 'Lunch voucher cancelled',
  expiry: 'Expired',
  forfeit: 'Forfeited',
};

export const exportStatement = defineQuery({
  name: 'exportStatement',
  roles: ['merchant'],
  async run(call) {
    const { db, callerId, timezone, dateTime } = call;
    const { month } = call.request;
    const period = { walletId: callerId, ...requireMonthPeriod(call) };
    await assertWithinEntryLimit(db, period);

    const openingDate = getFirstDate(month);
    const closingDate = month === getMonth(dateTime.date) ? dateTime.date : getLastDate(month);

    let balanceCents = await readOpeningBalanceCents(db, period);
    const rows = [HEADER_ROW, createBalanceRow(openingDate, 'Opening balance', balanceCents)];
    for await (const entry of readStatementEntries(db, period)) {
      balanceCents += entry.amountCents;
      rows.push(createEntryRow(entry, balanceCents, timezone));
    }
    rows.push(createBalanceRow(closingDate, 'Closing balance', balanceCents));
    return { fileName: `skaftin-statement-${month}.csv`, csv: await formatCsv(rows) };
  },
});

function createBalanceRow(date: string, description: string, balanceCents: number): CsvCell[] {
  return [date, '', description, '', '', '', formatCsvAmount(balanceCents)];
}

function createEntryRow(entry: HistoryEntry, balanceCents: number, timezone: string): CsvCell[] {
  const { date, time } = getCampusDateTime(entry.createdAt, timezone);
  return [
    date,
    time,
    DESCRIPTIONS[entry.kind],
    entry.studentName ?? '',
    entry.reference ?? entry.refId,
    formatCsvAmount(entry.amountCents),
    formatCsvAmount(balanceCents),
  ];
}
