import { RefusalError } from '@skaftin/domain/refusals';
import { isLinkable, isVerifiedStudent } from '@skaftin/domain/roster';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { defineMutation } from '../calls/defineMutation';
import { linkRosterRow } from '../roster/rosterWrites';

export const linkAccount = defineMutation({
  name: 'linkAccount',
  roles: ['admin'],
  getReferences: ({ db, request }) => ({
    row: db.roster.doc(request.studentNumber),
    user: db.users.doc(request.userId),
    profile: db.studentProfiles.doc(request.userId),
  }),
  apply(mutation, { row, user, profile }) {
    if (!row) throw new RefusalError('not_found', 'studentNumber matches no roster row');
    if (!user) throw new RefusalError('not_found', 'userId matches no account');
    if (!isVerifiedStudent(user)) {
      throw new RefusalError(
        'account_not_linkable',
        `the account must be a verified student, received role ${user.role} and emailVerified ${user.emailVerified}`,
      );
    }
    if (profile || row.userId !== null) {
      throw new RefusalError('already_linked', 'userId or studentNumber is already linked');
    }
    if (!isLinkable(row, mutation.dateTime.date)) {
      throw new RefusalError('linkable_tomorrow', `unlinkedDate is ${row.unlinkedDate}`);
    }

    linkRosterRow(mutation, row, user);
    recordAuditEvent(mutation, {
      category: 'account',
      summary: 'Linked an account to the roster',
      userId: user.id,
      studentNumber: row.studentNumber,
    });
    return {};
  },
});
