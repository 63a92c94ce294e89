import type { HistoryEntry } from '@skaftin/domain/ledger';

/** A run of entries with no gaps, newest first. */
export interface HistoryPages {
  entries: HistoryEntry[];
  hasNextPage: boolean;
}

/** Entries are immutable, so older pages are kept whenever `firstPage` overlaps them. */
export function mergeFirstPage(
  loaded: HistoryPages | undefined,
  firstPage: HistoryPages,
): HistoryPages {
  const lastId = firstPage.entries.at(-1)?.id;
  const overlapIndex = loaded?.entries.findIndex(({ id }) => id === lastId) ?? -1;
  if (!loaded || overlapIndex === -1) return firstPage;
  return { ...loaded, entries: [...firstPage.entries, ...loaded.entries.slice(overlapIndex + 1)] };
}

/** Discards `nextPage` if `loaded` no longer ends at `cursorId`, because that would leave a gap. */
export function appendPage(
  loaded: HistoryPages | undefined,
  cursorId: string,
  nextPage: HistoryPages,
): HistoryPages | undefined {
  if (loaded?.entries.at(-1)?.id !== cursorId) return loaded;
  return { ...nextPage, entries: [...loaded.entries, ...nextPage.entries] };
}
