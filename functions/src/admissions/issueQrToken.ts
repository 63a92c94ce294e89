import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@skaftin/domain/campusTime';
import { QR_TOKEN_TTL_MS } from '@skaftin/domain/qrPayload';
import { Timestamp } from 'firebase-admin/firestore';
import { defineMutation } from '../calls/defineMutation';
import { getQrTokenReference } from '../students/qrTokenLookup';

const NONCE_BYTE_COUNT = 16;

/** An expired token stays stored this long, so that it reads `expired_code`, not `unknown_code`. */
const EXPIRED_TOKEN_RETENTION_MS = DAY_MS;

export const issueQrToken = defineMutation({
  name: 'issueQrToken',
  roles: ['student'],
  getReferences: () => ({}),
  apply({ db, transaction, callerId, now }) {
    const nonce = randomBytes(NONCE_BYTE_COUNT).toString('hex');
    const token = { userId: callerId, nonce, expiresAt: now + QR_TOKEN_TTL_MS };
    const deleteAt = Timestamp.fromMillis(token.expiresAt + EXPIRED_TOKEN_RETENTION_MS);
    transaction.create(getQrTokenReference(db, token), { ...token, deleteAt });
    return { token };
  },
});
