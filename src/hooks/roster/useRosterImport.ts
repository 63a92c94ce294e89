import { useEffect, useRef, useState } from 'react';
import type { CallableRequest } from '@skaftin/domain/callables';
import {
  EMPTY_IMPORT_RESULT,
  addImportResults,
  type RosterImportResult,
  type RosterPreview,
} from '@skaftin/domain/callables/roster';
import { useServices } from '@/src/contexts/ServicesContext';
import { invalidateResponses } from '@/src/store/callableApi';
import { useAppDispatch } from '@/src/store/store';
import { useAsyncAction } from '../data/useAsyncAction';

type ChunkRequest = CallableRequest<'applyRosterImport'>;

/** Applies a preview's chunks in order. Each keeps its idempotency key, so `resume` counts it once. */
export function useRosterImport({ categories, chunkIds, absentChunkIds }: RosterPreview) {
  const { callables, display, haptics, random } = useServices();
  const dispatch = useAppDispatch();
  const [requests, setRequests] = useState<ChunkRequest[]>([]);
  const [results, setResults] = useState<RosterImportResult[]>([]);
  const [studentCount, setStudentCount] = useState(0);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const applying = useAsyncAction(async (remainingRequests: ChunkRequest[]) => {
    try {
      for (const request of remainingRequests) {
        const result = await callables.call('applyRosterImport', request);
        if (!isMounted.current) return;
        setResults((earlierResults) => [...earlierResults, result]);
      }
      haptics.playHaptic('success');
    } finally {
      dispatch(invalidateResponses());
    }
  });

  const { isRunning } = applying;
  useEffect(() => {
    if (!isRunning) return undefined;
    void display.keepAwake();
    return () => void display.allowSleep();
  }, [display, isRunning]);

  function start({ shouldRemovePlans }: { shouldRemovePlans: boolean }) {
    const absentCount = shouldRemovePlans ? categories.absent.count : 0;
    setStudentCount(categories.new.count + categories.changed.count + absentCount);

    const selectedChunkIds = shouldRemovePlans ? [...chunkIds, ...absentChunkIds] : chunkIds;
    const newRequests = selectedChunkIds.map((chunkId) => ({
      chunkId,
      idempotencyKey: random.createUuid(),
    }));
    setRequests(newRequests);
    void applying.run(newRequests);
  }

  return {
    hasStarted: requests.length > 0,
    isComplete: requests.length > 0 && results.length === requests.length,
    result: results.reduce(addImportResults, EMPTY_IMPORT_RESULT),
    studentCount,
    isRunning,
    errorMessage: applying.errorMessage,
    isExpired: applying.refusal?.code === 'import_expired',
    start,
    resume: () => applying.run(requests.slice(results.length)),
  };
}
