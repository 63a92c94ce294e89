import { useCallback } from 'react';
import type { HistoryEntry } from '@skaftin/domain/ledger';
import { useServices } from '@/src/contexts/ServicesContext';
import { useSavedSubscription } from '../data/useSavedSubscription';
import { useUserId } from '../session/useUserId';

export function useLatestEntry(): HistoryEntry | undefined {
  const { history } = useServices();
  const userId = useUserId();
  const { data: entries } = useSavedSubscription(
    'latestEntries',
    useCallback((observer) => history.subscribeToLatestEntry(userId, observer), [history, userId]),
  );
  return entries?.[0];
}
