import { useState } from 'react';
import { useServices } from '@/src/contexts/ServicesContext';
import { useAsyncAction } from '../data/useAsyncAction';

export function usePasswordReset() {
  const { auth } = useServices();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const reset = useAsyncAction(async (email: string) => {
    await auth.sendPasswordReset(email);
    setRecipientEmail(email);
  });
  return { ...reset, recipientEmail };
}
