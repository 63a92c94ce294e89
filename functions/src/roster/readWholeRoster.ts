import { MAX_RESIDENCE_COUNT } from '@skaftin/domain/campus';
import { EDITABLE_FIELDS, MAX_ROSTER_ROW_COUNT, type RosterRow } from '@skaftin/domain/roster';
import type { Query } from 'firebase-admin/firestore';
import type { Database } from '../database/database';
import { readQuery } from '../database/readDocuments';
import { indexBy } from '../indexBy';
import { readDiningPlans } from '../settings/campusConfiguration';
import type { RosterState } from './rosterState';

/** Past this many stored rows only the preview is inexact, because applying checks each row again. */
const MAX_COMPARED_ROW_COUNT = 3 * MAX_ROSTER_ROW_COUNT;
/** Every field of `RosterRow`. It leaves out `searchTerms`, which is most of a stored document. */
const ROW_FIELDS = ['studentNumber', ...EDITABLE_FIELDS, 'userId', 'unlinkedDate'];

export async function readWholeRoster(db: Database): Promise<RosterState> {
  const rowQuery = db.roster.select(...ROW_FIELDS) as Query<RosterRow>;
  const [rows, revokedCards, residences, diningPlans] = await Promise.all([
    readQuery(rowQuery.limit(MAX_COMPARED_ROW_COUNT)),
    readQuery(db.cards.where('isRevoked', '==', true).limit(MAX_COMPARED_ROW_COUNT)),
    readQuery(db.residences.limit(MAX_RESIDENCE_COUNT)),
    readDiningPlans(db),
  ]);
  const activeCards = rows.flatMap(({ cardCode, studentNumber, userId }) =>
    cardCode === null ? [] : { cardCode, studentNumber, userId, isRevoked: false },
  );
  return {
    rows: indexBy(rows, 'studentNumber'),
    emails: indexBy(rows, 'email'),
    cards: indexBy([...activeCards, ...revokedCards], 'cardCode'),
    residences: indexBy(residences, 'id'),
    diningPlans: indexBy(diningPlans, 'id'),
  };
}
