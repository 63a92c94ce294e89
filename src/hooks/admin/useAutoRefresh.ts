import { useEffect, useEffectEvent } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS } from '@skaftin/domain/campusTime';
import type { QueryResult } from '../data/queryResult';

/** Reloads `query` when its screen gains focus, and every minute while it has focus. */
export function useAutoRefresh(query: QueryResult<unknown>): void {
  const isFocused = useIsFocused();
  const reloadQuery = useEffectEvent(() => query.retry());

  useEffect(() => {
    if (!isFocused) return undefined;
    reloadQuery();
    const timer = setInterval(reloadQuery, MINUTE_MS);
    return () => clearInterval(timer);
  }, [isFocused]);
}
