import { getCampusDateTime, getTimestamp, type CampusDate } from '@skaftin/domain/campusTime';
import type { HistoryEntry } from '@skaftin/domain/ledger';

export interface HistorySection {
  key: CampusDate;
  data: HistoryEntry[];
}

/** `entries` must be newest first. Timezone conversion is slow, so it runs per date, not per entry. */
export function groupEntriesByDate(entries: HistoryEntry[], timezone: string): HistorySection[] {
  const sections: HistorySection[] = [];
  let sectionStartAt = Infinity;
  for (const entry of entries) {
    if (entry.createdAt < sectionStartAt) {
      const { date } = getCampusDateTime(entry.createdAt, timezone);
      sectionStartAt = getTimestamp({ date, time: '00:00' }, timezone);
      sections.push({ key: date, data: [] });
    }
    sections.at(-1)?.data.push(entry);
  }
  return sections;
}
