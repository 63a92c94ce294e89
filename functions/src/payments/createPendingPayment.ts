import { randomInt } from 'node:crypto';
import type { EpochMs } from '@skaftin/domain/campusTime';
import { CHARGE_TTL_MS, type Payment } from '@skaftin/domain/payments';

/** Omits 0, 1, B, L, S and Z, which resemble other characters, and vowels, which form words. */
const REFERENCE_ALPHABET = '23456789CDFGHJKMNPQRTVWX';

type PaymentFields = Pick<
  Payment,
  'id' | 'initiator' | 'amountCents' | 'studentId' | 'studentName' | 'merchantId' | 'shopName'
>;

export function createPendingPayment(fields: PaymentFields, now: EpochMs): Payment {
  return {
    ...fields,
    status: 'pending',
    declineReason: null,
    reference: `${createReferenceGroup()}-${createReferenceGroup()}`,
    voucherId: null,
    voucherSpentCents: 0,
    refundedCents: 0,
    createdAt: now,
    expiresAt: now + CHARGE_TTL_MS,
    approvedAt: null,
  };
}

function createReferenceGroup(): string {
  const getCharacter = () => REFERENCE_ALPHABET[randomInt(REFERENCE_ALPHABET.length)];
  return Array.from({ length: 3 }, getCharacter).join('');
}
