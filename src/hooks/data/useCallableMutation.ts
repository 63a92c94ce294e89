import { useRef } from 'react';
import type { CallableRequest, MutationName, RequestFields } from '@skaftin/domain/callables';
import { useServices } from '@/src/contexts/ServicesContext';
import { ConnectionError } from '@/src/services/connectionError';
import { invalidateResponses } from '@/src/store/callableApi';
import { useAppDispatch } from '@/src/store/store';
import { useAsyncAction } from './useAsyncAction';

/**
 * Runs a callable that changes data. After a `ConnectionError`, running it again with the same
 * fields reuses the idempotency key, so the retry has no second effect.
 *
 * Pass a `scope` that changes whenever the same fields would mean a new request. For example,
 * `requestVoucher` has no fields, and means a new request once a voucher has been cancelled.
 */
export function useCallableMutation<Name extends MutationName>(name: Name, scope = '') {
  const { callables, random } = useServices();
  const dispatch = useAppDispatch();
  const unansweredRef = useRef<{ fingerprint: string; idempotencyKey: string } | null>(null);

  return useAsyncAction(async (fields: RequestFields<Name>) => {
    const fingerprint = JSON.stringify([scope, fields]);
    const unanswered = unansweredRef.current;
    const idempotencyKey =
      unanswered?.fingerprint === fingerprint ? unanswered.idempotencyKey : random.createUuid();
    unansweredRef.current = null;
    try {
      const request = { ...fields, idempotencyKey } as CallableRequest<Name>;
      return await callables.call(name, request);
    } catch (error) {
      if (error instanceof ConnectionError) unansweredRef.current = { fingerprint, idempotencyKey };
      throw error;
    } finally {
      // A refusal often means that the data on screen is out of date, so it reloads too.
      dispatch(invalidateResponses());
    }
  });
}
