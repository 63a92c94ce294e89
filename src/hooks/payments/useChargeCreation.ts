import { useState } from 'react';
import type { Payment } from '@skaftin/domain/payments';
import { parseMerchantPayload, parseStudentPayload } from '@skaftin/domain/qrPayload';
import type { CardIdentifier, StudentIdentifier } from '@skaftin/domain/studentIdentifier';
import { useServices } from '@/src/contexts/ServicesContext';
import { useCallableMutation } from '../data/useCallableMutation';

export function useChargeCreation(amountCents: number, onCreated: (charge: Payment) => void) {
  const { haptics } = useServices();
  const { run, isRunning, errorMessage, refusal, clearError } = useCallableMutation('createCharge');
  const [lastStudent, setLastStudent] = useState<CardIdentifier | null>(null);

  async function chargeStudent(student: CardIdentifier) {
    setLastStudent(student);
    const result = await run({ amountCents, student: detectQrCode(student) });
    haptics.playHaptic(result.isSuccess ? 'selection' : 'error');
    if (result.isSuccess) onCreated(result.value.payment);
    return result.isSuccess;
  }

  return {
    chargeStudent,
    isRunning,
    errorMessage,
    clearError,
    isAlreadyPending: refusal?.code === 'charge_already_pending',
    /** Resends an unanswered request under its key, even after the entry code has changed. */
    retry: lastStudent && !refusal ? () => chargeStudent(lastStudent) : undefined,
  };
}

/** A merchant payload counts as `qr`, so that it is refused as a code rather than as a card. */
function detectQrCode({ method, text }: CardIdentifier): StudentIdentifier {
  return { method: parseStudentPayload(text) || parseMerchantPayload(text) ? 'qr' : method, text };
}
