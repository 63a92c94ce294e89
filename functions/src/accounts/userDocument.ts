import type { User } from '@skaftin/domain/accounts';
import { createSearchTerms } from '@skaftin/domain/searchTerms';

type NewUser = Omit<User, 'displayName' | 'searchTerms'>;

export function createUserDocument(user: NewUser): User {
  return { ...user, displayName: user.registeredName, searchTerms: createUserSearchTerms(user) };
}

export function createUserSearchTerms(user: NewUser): string[] {
  return createSearchTerms([user.registeredName, user.email, user.studentNumber, user.shopName]);
}
