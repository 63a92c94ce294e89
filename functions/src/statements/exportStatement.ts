import {
  addMonths,
  getCampusDateTime,
  getFirstDate,
  getLastDate,
  getMonth,
  getTimestamp,
} from '@skaftin/domain/campusTime';
import type { HistoryEntry, LedgerEntryKind } from '@skaftin/domain/ledger';
import { RefusalError } from '@skaftin/domain/refusals';
import { defineQuery } from '../calls/defineQuery';
import { formatCsv, formatCsvAmount, type CsvCell } from '../formatCsv';
import { readOpeningBalanceCents, readStatementEntries } from './statementReads';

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
  async run({ db, callerId, timezone, dateTime, request: { month } }) {
    const currentMonth = getMonth(dateTime.date);
    if (month > currentMonth) {
      const message = `month must be ${currentMonth} or earlier, received ${month}`;
      throw new RefusalError('invalid_request', message, { field: 'month' });
    }
    const openingDate = getFirstDate(month);
    const closingDate = month === currentMonth ? dateTime.date : getLastDate(month);
    const period = {
      walletId: callerId,
      startsAt: getTimestamp({ date: openingDate, time: '00:00' }, timezone),
      endsAt: getTimestamp({ date: getFirstDate(addMonths(month, 1)), time: '00:00' }, timezone),
    };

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
