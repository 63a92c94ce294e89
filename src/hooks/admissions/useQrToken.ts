import { useEffect, useState } from 'react';
import { SECOND_MS } from '@skaftin/domain/campusTime';
import { QR_TOKEN_TTL_MS } from '@skaftin/domain/qrPayload';
import { useServices } from '@/src/contexts/ServicesContext';
import { NO_CONNECTION_MESSAGE } from '@/src/messages/commonMessages';
import { getErrorMessage } from '@/src/messages/errorMessages';
import { useIsOnline } from '../data/useConnection';
import { useSavedValue } from '../data/useSavedValue';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useHasPassed } from '../useNow';

/** Covers the request for the next token and a scan of the current one. */
const REFRESH_MARGIN_MS = 5 * SECOND_MS;
const RETRY_DELAY_MS = 3 * SECOND_MS;

export type QrTokenState = ReturnType<typeof useQrToken>;

/** Returns the saved token, and replaces it before it expires while the screen is visible. */
export function useQrToken() {
  const { callables, random } = useServices();
  const [token, saveToken] = useSavedValue('qrToken');
  const [requestErrorMessage, setRequestErrorMessage] = useState<string | null>(null);
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const expiresAt = token?.expiresAt ?? 0;
  const refreshAt = expiresAt - REFRESH_MARGIN_MS;
  const isExpired = useHasPassed(expiresAt);
  const shouldRefresh = useHasPassed(refreshAt) && isVisible && isOnline;

  useEffect(() => {
    if (!shouldRefresh) return;
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    // Repeats until a saved token makes `shouldRefresh` false.
    async function refreshToken() {
      try {
        const request = { idempotencyKey: random.createUuid() };
        saveToken((await callables.call('issueQrToken', request)).token);
        setRequestErrorMessage(null);
      } catch (error) {
        if (!isCancelled) setRequestErrorMessage(getErrorMessage(error));
      }
      if (!isCancelled) retryTimer = setTimeout(refreshToken, RETRY_DELAY_MS);
    }

    refreshToken();
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [shouldRefresh, callables, random, saveToken]);

  const errorMessage = isOnline ? requestErrorMessage : NO_CONNECTION_MESSAGE;
  return {
    /** An expired token is returned only while it cannot be replaced. */
    token: isExpired && errorMessage === null ? undefined : token,
    isExpired,
    issuedAt: expiresAt - QR_TOKEN_TTL_MS,
    refreshAt,
    errorMessage,
  };
}
