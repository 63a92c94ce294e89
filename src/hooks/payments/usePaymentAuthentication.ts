import { useState } from 'react';
import { formatAmount } from '@skaftin/domain/money';
import { useServices } from '@/src/contexts/ServicesContext';
import { ConnectionError } from '@/src/services/connectionError';
import type { DeviceAuthenticationResult } from '@/src/services/device/deviceAuthentication';
import { useIsOnline } from '../data/useConnection';

export function usePaymentAuthentication() {
  const { deviceAuthentication } = useServices();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<DeviceAuthenticationResult | null>(null);
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  /** Rejects while offline, because a request that was never sent has a known outcome. */
  async function confirmPayment(amountCents: number, shopName: string): Promise<boolean> {
    setResult(null);
    if (!isOnline) throw new ConnectionError('the device is offline');
    const promptMessage = `Pay ${formatAmount(amountCents)} to ${shopName}`;
    setIsPromptOpen(true);
    const promptResult = await deviceAuthentication
      .authenticateUser(promptMessage)
      .finally(() => setIsPromptOpen(false));
    setResult(promptResult);
    return promptResult === 'confirmed';
  }

  return { result, isPromptOpen, confirmPayment, clearResult: () => setResult(null) };
}
