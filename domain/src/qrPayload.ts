import { SECOND_MS, type EpochMs } from './campusTime';

export const QR_TOKEN_TTL_MS = 30 * SECOND_MS;

export interface QrToken {
  userId: string;
  nonce: string;
  expiresAt: EpochMs;
}

export type StudentPayload = Pick<QrToken, 'userId' | 'nonce'>;

const STUDENT_PAYLOAD_PATTERN = /^skaftin:s:([A-Za-z0-9-]{1,64}):([0-9a-f]{32})$/;
const MERCHANT_PAYLOAD_PATTERN = /^skaftin:m:([A-Za-z0-9-]{1,64})$/;

export function formatStudentPayload({ userId, nonce }: StudentPayload): string {
  return `skaftin:s:${userId}:${nonce}`;
}

export function parseStudentPayload(text: string): StudentPayload | null {
  const [, userId, nonce] = STUDENT_PAYLOAD_PATTERN.exec(text) ?? [];
  return userId && nonce ? { userId, nonce } : null;
}

export function formatMerchantPayload(merchantId: string): string {
  return `skaftin:m:${merchantId}`;
}

export function parseMerchantPayload(text: string): { merchantId: string } | null {
  const [, merchantId] = MERCHANT_PAYLOAD_PATTERN.exec(text) ?? [];
  return merchantId ? { merchantId } : null;
}
