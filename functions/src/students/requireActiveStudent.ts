import type { User } from '@skaftin/domain/accounts';
import { RefusalError } from '@skaftin/domain/refusals';

/** Checks the student whom a scanner or merchant has identified. */
export function requireActiveStudent(student: User | null): User {
  if (student?.status !== 'active') {
    throw new RefusalError('student_inactive', "the student's status is not active");
  }
  return student;
}
