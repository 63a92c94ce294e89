import { RefusalError } from '@skaftin/domain/refusals';
import type { RosterRow } from '@skaftin/domain/roster';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { defineMutation } from '../calls/defineMutation';
import { createConflictRefusal, findConflict, readRosterState } from '../roster/rosterState';
import { releaseReplacedValues, writeRosterRow } from '../roster/rosterWrites';

export const replaceCard = defineMutation({
  name: 'replaceCard',
  roles: ['admin'],
  getReferences: ({ db, request }) => ({ stored: db.roster.doc(request.studentNumber) }),
  async apply(mutation, { stored }) {
    const { studentNumber, cardCode, isRevokedCardAllowed } = mutation.request;
    if (!stored) throw new RefusalError('not_found', 'studentNumber matches no roster row');
    if (stored.cardCode === cardCode) return {};

    const row = { ...stored, cardCode };
    const conflict = findConflict(await readRosterState(mutation, [row]), row);
    const isUnblocking = conflict?.code === 'card_blocked' && isRevokedCardAllowed;
    if (conflict && !isUnblocking) throw createConflictRefusal(conflict);

    releaseReplacedValues(mutation, stored, row);
    writeRosterRow(mutation, row);
    const summary = isUnblocking ? 'Reissued a blocked student card' : describeChange(stored, row);
    recordAuditEvent(mutation, { category: 'roster', summary, studentNumber });
    return {};
  },
});

function describeChange(stored: RosterRow, row: RosterRow): string {
  if (row.cardCode === null) return 'Blocked a student card';
  return stored.cardCode === null ? 'Added a student card' : 'Replaced a student card';
}
