import { normaliseCardCode } from '@skaftin/domain/cardCode';
import { studentNumberSchema } from '@skaftin/domain/fieldSchemas';
import { RefusalError } from '@skaftin/domain/refusals';
import type { Card, RosterRow } from '@skaftin/domain/roster';
import type { CardIdentifier } from '@skaftin/domain/studentIdentifier';
import type { Database } from '../database/database';
import type { ReadableReference } from '../database/readDocuments';

/** A card code can contain `/` or match Firestore's reserved `__.*__`, so its id is encoded. */
export function getCardReference(db: Database, cardCode: string) {
  return db.cards.doc(`card_${encodeURIComponent(cardCode)}`);
}

/** Returns the document that maps `identifier` to a user id. Pass its data to `requireStudentId`. */
export function getLookupReference(
  db: Database,
  identifier: CardIdentifier,
): ReadableReference<Card | RosterRow> {
  if (identifier.method === 'card') {
    const cardCode = normaliseCardCode(identifier.text);
    if (cardCode === null) throw createUnknownRefusal(identifier);
    return getCardReference(db, cardCode);
  }
  if (!studentNumberSchema.isValidSync(identifier.text)) throw createUnknownRefusal(identifier);
  return db.roster.doc(studentNumberSchema.cast(identifier.text));
}

export function requireStudentId(
  identifier: CardIdentifier,
  lookup: Card | RosterRow | null,
): string {
  if (!lookup) throw createUnknownRefusal(identifier);
  if ('isRevoked' in lookup && lookup.isRevoked) {
    throw new RefusalError('revoked_card', 'the card is revoked');
  }
  if (lookup.userId === null) {
    throw new RefusalError('student_not_registered', 'the roster row has no linked account');
  }
  return lookup.userId;
}

function createUnknownRefusal({ method }: CardIdentifier): RefusalError {
  const code = method === 'card' ? 'unknown_card' : 'unknown_student_number';
  return new RefusalError(code, `student.text matches no roster row by ${method}`);
}
