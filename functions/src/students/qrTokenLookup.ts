import type { EpochMs } from '@skaftin/domain/campusTime';
import { parseStudentPayload, type QrToken, type StudentPayload } from '@skaftin/domain/qrPayload';
import { RefusalError, type RefusalDetails } from '@skaftin/domain/refusals';
import type { Database } from '../database/database';

export function requireStudentPayload(text: string): StudentPayload {
  const payload = parseStudentPayload(text);
  if (!payload) throw new RefusalError('unknown_code', 'the scanned text is not a student payload');
  return payload;
}

export function getQrTokenReference(db: Database, { userId, nonce }: StudentPayload) {
  return db.qrTokens.doc(`${userId}_${nonce}`);
}

/** `expiredDetails` is attached only when `token` exists, so a forged payload reveals nothing. */
export function requireUnexpiredToken(
  token: QrToken | null,
  now: EpochMs,
  expiredDetails?: RefusalDetails,
): QrToken {
  if (!token) throw new RefusalError('unknown_code', 'the payload matches no QR token');
  if (now >= token.expiresAt) {
    throw new RefusalError(
      'expired_code',
      `the QR token expired at ${token.expiresAt}`,
      expiredDetails,
    );
  }
  return token;
}
