import { useMemo } from 'react';
import { useServices } from '@/src/contexts/ServicesContext';
import type { StoredPayment } from '@/src/store/paymentRecoverySlice';
import { useUserId } from '../session/useUserId';

const VALUE_NAME = 'storedPayment';

/** The device holds at most one payment whose outcome the student has not seen. */
export function usePaymentStorage() {
  const { userStorage } = useServices();
  const userId = useUserId();
  return useMemo(
    () => ({
      readPayment: () => userStorage.readValue<StoredPayment>(userId, VALUE_NAME),
      writePayment: (payment: StoredPayment) => userStorage.writeValue(userId, VALUE_NAME, payment),
      // A failed removal only shows the outcome again, whereas an error would hide a receipt.
      removePayment: () => userStorage.removeValue(userId, VALUE_NAME).catch(() => undefined),
    }),
    [userStorage, userId],
  );
}
