import type { User } from '@skaftin/domain/accounts';
import type { PersonSummary } from '@skaftin/domain/callables/people';
import type { RosterRow } from '@skaftin/domain/roster';

export function getAccountName(user: User): string {
  return user.shopName ?? user.registeredName;
}

/** `rosterName` is `undefined` unless the account is linked. */
export function summariseAccount(user: User, rosterName: string | undefined): PersonSummary {
  const { id, email, studentNumber, role } = user;
  const name = rosterName ?? getAccountName(user);
  const status = getStatus(user, rosterName !== undefined);
  return { key: { source: 'account', id }, name, email, studentNumber, role, status };
}

export function summariseUnregisteredRow(row: RosterRow): PersonSummary {
  const { studentNumber, fullName: name, email } = row;
  const key = { source: 'rosterRow', id: studentNumber } as const;
  return { key, name, email, studentNumber, role: 'student', status: 'unregistered' };
}

function getStatus(user: User, isLinked: boolean): PersonSummary['status'] {
  if (user.status === 'suspended' || user.status === 'rejected') return user.status;
  if (!user.emailVerified) return 'unverified';
  return user.role === 'student' && !isLinked ? 'unlinked' : user.status;
}
