import { useState } from 'react';
import { useServices } from '@/src/contexts/ServicesContext';
import { useCallableMutation } from '../data/useCallableMutation';
import type { StudentDay } from './useStudentDay';

export type VoucherAction = ReturnType<typeof useVoucherAction>;

/** Requests or cancels the student's own voucher. */
export function useVoucherAction(
  name: 'requestVoucher' | 'cancelVoucher',
  { dateTime, voucher }: StudentDay,
) {
  const { haptics } = useServices();
  const voucherVersion = [dateTime.date, voucher?.status, voucher?.createdAt].join();
  const mutation = useCallableMutation(name, voucherVersion);
  const [attemptedVersion, setAttemptedVersion] = useState<string>();

  async function run() {
    setAttemptedVersion(voucherVersion);
    const { isSuccess } = await mutation.run({});
    haptics.playHaptic(isSuccess ? 'success' : 'error');
  }

  return {
    ...mutation,
    run,
    // After a lost response the listener still reports the change, which makes the error obsolete.
    errorMessage: attemptedVersion === voucherVersion ? mutation.errorMessage : null,
  };
}
