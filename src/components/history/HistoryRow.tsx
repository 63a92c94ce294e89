import { memo } from 'react';
import { formatRelativeDate, getCampusDateTime, type CampusDate } from '@skaftin/domain/campusTime';
import type { HistoryEntry } from '@skaftin/domain/ledger';
import { formatSignedAmount } from '@skaftin/domain/money';
import { ListRow } from '../ui/ListRow';
import { describeEntry } from './entryDescription';

interface HistoryRowProps {
  entry: HistoryEntry;
  timezone: string;
  isMerchant?: boolean;
  /** For a row without a date heading: an entry of another date shows that date, not its time. */
  today?: CampusDate;
  onPress: (entry: HistoryEntry) => void;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  timezone,
  isMerchant = false,
  today,
  onPress,
}: HistoryRowProps) {
  const { title, typeLabel, tile } = describeEntry(entry, isMerchant);
  const { date, time } = getCampusDateTime(entry.createdAt, timezone);
  return (
    <ListRow
      {...tile}
      title={title}
      caption={`${typeLabel} · ${today && date !== today ? formatRelativeDate(date, today) : time}`}
      value={formatSignedAmount(entry.amountCents)}
      valueColor={entry.amountCents > 0 ? 'success' : 'text'}
      onPress={() => onPress(entry)}
    />
  );
});
