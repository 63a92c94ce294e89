import type { CampusDate } from '@skaftin/domain/campusTime';
import type { HistoryEntry } from '@skaftin/domain/ledger';
import { ListGroup } from '../ui/ListGroup';
import { useSheetItem } from '../ui/useSheetItem';
import { EntryDetailsSheet } from './EntryDetailsSheet';
import { HistoryRow } from './HistoryRow';

interface LatestEntryProps {
  entry: HistoryEntry;
  timezone: string;
  today: CampusDate;
}

export function LatestEntry({ entry, timezone, today }: LatestEntryProps) {
  const details = useSheetItem<HistoryEntry>();
  return (
    <>
      <ListGroup testID="latest-entry">
        <HistoryRow entry={entry} timezone={timezone} today={today} onPress={details.openSheet} />
      </ListGroup>
      {details.item && (
        <EntryDetailsSheet
          isVisible={details.isOpen}
          entry={details.item}
          timezone={timezone}
          onClose={details.closeSheet}
        />
      )}
    </>
  );
}
