import type { User } from '@skaftin/domain/accounts';
import type { PendingAccount } from '@skaftin/domain/callables/accounts';
import type { EmptyResponse } from '@skaftin/domain/callables/contract';
import { RefusalError } from '@skaftin/domain/refusals';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { defineMutation, type Mutation } from '../calls/defineMutation';
import { defineQuery } from '../calls/defineQuery';
import { readQuery } from '../database/readDocuments';

const MAX_LISTED_ACCOUNT_COUNT = 50;

export const listPendingAccounts = defineQuery({
  name: 'listPendingAccounts',
  roles: ['admin'],
  async run({ db }) {
    const pendingUsers = db.users
      .where('status', '==', 'pending')
      .where('emailVerified', '==', true)
      .orderBy('createdAt');
    const [users, total] = await Promise.all([
      readQuery(pendingUsers.limit(MAX_LISTED_ACCOUNT_COUNT)),
      pendingUsers.count().get(),
    ]);
    return { accounts: users.map(createPendingAccount), totalCount: total.data().count };
  },
});

export const activateAccount = defineMutation({
  name: 'activateAccount',
  roles: ['admin'],
  getReferences: ({ db, request }) => ({ user: db.users.doc(request.userId) }),
  apply: (mutation, { user }) => decideActivation(mutation, user, 'active'),
});

export const rejectAccount = defineMutation({
  name: 'rejectAccount',
  roles: ['admin'],
  getReferences: ({ db, request }) => ({ user: db.users.doc(request.userId) }),
  apply: (mutation, { user }) => decideActivation(mutation, user, 'rejected'),
});

function decideActivation(
  mutation: Mutation,
  user: User | null,
  status: 'active' | 'rejected',
): EmptyResponse {
  if (!user) throw new RefusalError('not_found', 'userId matches no account');
  if (user.status !== 'pending' || !user.emailVerified) {
    throw new RefusalError(
      'account_not_pending',
      `the account must be pending and verified, received status ${user.status} and emailVerified ${user.emailVerified}`,
    );
  }
  mutation.transaction.update(mutation.db.users.doc(user.id), { status });
  recordAuditEvent(mutation, {
    category: 'account',
    summary: `${status === 'active' ? 'Activated' : 'Rejected'} a ${user.role} account`,
    userId: user.id,
  });
  return {};
}

function createPendingAccount({ id, email, role, registeredName, shopName }: User): PendingAccount {
  return { id, email, role, registeredName, shopName };
}
