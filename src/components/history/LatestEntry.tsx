import { useState } from 'react';
import type { CampusDate } from '@skaftin/domain/campusTime';
import type { HistoryEntry } from '@skaftin/domain/ledger';
import { ListGroup } from '../ui/ListGroup';
import { EntryDetailsSheet } from './EntryDetailsSheet';
import { HistoryRow } from './HistoryRow';

interface LatestEntryProps {
  entry: HistoryEntry;
  timezone: string;
  today: CampusDate;
}

export function LatestEntry({ entry, timezone, today }: LatestEntryProps) {
  const [areDetailsVisible, setAreDetailsVisible] = useState(false);
  return (
    <>
      <ListGroup testID="latest-entry">
        <HistoryRow
          entry={entry}
          timezone={timezone}
          today={today}
          onPress={() => setAreDetailsVisible(true)}
        />
      </ListGroup>
      <EntryDetailsSheet
        isVisible={areDetailsVisible}
        entry={entry}
        timezone={timezone}
        onClose={() => setAreDetailsVisible(false)}
      />
    </>
  );
}
