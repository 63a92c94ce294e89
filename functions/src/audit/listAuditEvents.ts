import type { AuditEvent, AuditLogEntry } from '@skaftin/domain/audit';
import { RefusalError } from '@skaftin/domain/refusals';
import { defineQuery } from '../calls/defineQuery';
import type { Database } from '../database/database';
import { readExistingDocuments, readQuery } from '../database/readDocuments';
import { getAccountName } from '../people/personSummary';

const PAGE_SIZE = 30;

export const listAuditEvents = defineQuery({
  name: 'listAuditEvents',
  roles: ['admin'],
  async run({ db, request: { cursor } }) {
    let query = db.auditEvents.orderBy('createdAt', 'desc').limit(PAGE_SIZE);
    if (cursor !== null) {
      const lastEvent = await db.auditEvents.doc(cursor).get();
      if (!lastEvent.exists) throw new RefusalError('not_found', 'cursor matches no audit event');
      query = query.startAfter(lastEvent);
    }
    const events = await readQuery(query);
    return { items: await resolveNames(db, events), nextCursor: events[PAGE_SIZE - 1]?.id ?? null };
  },
});

async function resolveNames(db: Database, events: AuditEvent[]): Promise<AuditLogEntry[]> {
  const userReferences = events
    .flatMap(({ adminId, userId }) => (userId ? [adminId, userId] : adminId))
    .map((id) => db.users.doc(id));
  const rowReferences = events
    .flatMap(({ studentNumber }) => studentNumber ?? [])
    .map((id) => db.roster.doc(id));
  const [users, rows] = await Promise.all([
    readExistingDocuments({ db }, userReferences),
    readExistingDocuments({ db }, rowReferences),
  ]);

  function findAccountName(userId: string | undefined): string | null {
    const user = users.find(({ id }) => id === userId);
    return user ? getAccountName(user) : null;
  }

  return events.map((event) => {
    const row = rows.find(({ studentNumber }) => studentNumber === event.studentNumber);
    const subjectName = row?.fullName ?? findAccountName(event.userId);
    return { ...event, adminName: findAccountName(event.adminId), subjectName };
  });
}
