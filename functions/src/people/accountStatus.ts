import type { AccountStatus, User } from '@skaftin/domain/accounts';
import { RefusalError } from '@skaftin/domain/refusals';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { defineMutation, type Mutation } from '../calls/defineMutation';

export const suspendAccount = defineMutation({
  name: 'suspendAccount',
  roles: ['admin'],
  getReferences: ({ db, request }) => ({ user: db.users.doc(request.userId) }),
  apply(mutation, { user }) {
    // This also guarantees that one active admin always remains.
    if (user?.id === mutation.callerId) {
      throw new RefusalError('cannot_suspend_self', "userId must not be the caller's id");
    }
    const { id } = requireStatus(user, ['active']);
    return setStatus(mutation, id, 'suspended', 'Suspended an account');
  },
});

export const reinstateAccount = defineMutation({
  name: 'reinstateAccount',
  roles: ['admin'],
  getReferences: ({ db, request }) => ({ user: db.users.doc(request.userId) }),
  apply(mutation, { user }) {
    const { id, status } = requireStatus(user, ['suspended', 'rejected']);
    const summary =
      status === 'rejected' ? 'Activated a rejected account' : 'Reinstated an account';
    return setStatus(mutation, id, 'active', summary);
  },
});

function requireStatus(user: User | null, statuses: AccountStatus[]): User {
  if (!user) throw new RefusalError('not_found', 'userId matches no account');
  if (!statuses.includes(user.status)) {
    throw new RefusalError(
      'account_status_changed',
      `status must be ${statuses.join(' or ')}, received ${user.status}`,
    );
  }
  return user;
}

function setStatus(mutation: Mutation, userId: string, status: AccountStatus, summary: string) {
  mutation.transaction.update(mutation.db.users.doc(userId), { status });
  recordAuditEvent(mutation, { category: 'account', summary, userId });
  return {};
}
