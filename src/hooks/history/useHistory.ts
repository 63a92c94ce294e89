import { useCallback, useMemo, useState } from 'react';
import type { HistoryEntry } from '@skaftin/domain/ledger';
import { useServices } from '@/src/contexts/ServicesContext';
import { HISTORY_PAGE_SIZE, type HistoryQuery } from '@/src/services/historyService';
import { useAsyncAction } from '../data/useAsyncAction';
import { useSavedEntry, useSavedValue } from '../data/useSavedValue';
import { useServerTimestamp } from '../data/useServerTimestamp';
import { useListener } from '../data/useSubscription';
import { useUser } from '../session/useUser';
import { appendPage, mergeFirstPage, type HistoryPages } from './historyPages';

/** The user's entries of `kinds`, newest first. Remount the caller when `kinds` changes. */
export function useHistory(kinds: HistoryQuery['kinds']) {
  const { history } = useServices();
  const { id: walletId, role } = useUser();
  const [savedPage, savePage] = useSavedValue('historyPage');
  const savedAt = useSavedEntry('historyPage')?.savedAt;
  const receivedAt = useServerTimestamp(savedAt);
  const [pages, setPages] = useState<HistoryPages>();
  const query = useMemo(
    () => ({ walletId, kinds, isMerchant: role === 'merchant' }),
    [walletId, kinds, role],
  );

  const { errorMessage, retry } = useListener<HistoryEntry[]>(
    useCallback((observer) => history.subscribeToFirstPage(query, observer), [history, query]),
    useCallback(
      (entries) => {
        setPages((loaded) => mergeFirstPage(loaded, createPage(entries)));
        if (kinds === null) savePage(entries);
      },
      [kinds, savePage],
    ),
  );

  const nextPage = useAsyncAction(async (lastEntry: HistoryEntry) => {
    const entries = await history.fetchNextPage(query, lastEntry);
    setPages((loaded) => appendPage(loaded, lastEntry.id, createPage(entries)));
  });

  function loadNextPage() {
    const lastEntry = pages?.entries.at(-1);
    if (lastEntry && pages?.hasNextPage) nextPage.run(lastEntry);
  }

  return {
    data: pages?.entries ?? filterSavedPage(savedPage, kinds),
    errorMessage,
    retry,
    lastUpdatedAt: errorMessage === null ? null : receivedAt,
    isLoadingNextPage: nextPage.isRunning,
    nextPageErrorMessage: nextPage.errorMessage,
    loadNextPage,
  };
}

function createPage(entries: HistoryEntry[]): HistoryPages {
  return { entries, hasNextPage: entries.length === HISTORY_PAGE_SIZE };
}

/** Returns `undefined` when nothing matches, because an unsaved older page may hold a match. */
function filterSavedPage(savedPage: HistoryEntry[] | undefined, kinds: HistoryQuery['kinds']) {
  if (kinds === null) return savedPage;
  const entries = savedPage?.filter(({ kind }) => kinds.includes(kind));
  return entries?.length ? entries : undefined;
}
