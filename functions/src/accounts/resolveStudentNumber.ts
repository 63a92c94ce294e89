import { RefusalError } from '@skaftin/domain/refusals';
import type { Handler } from '../calls/handler';
import { validateRequest } from '../calls/validateRequest';
import type { Database } from '../database/database';
import { readQuery } from '../database/readDocuments';
import { releaseAttempt, reserveAttempt } from './signInAttempts';

const MAX_CLAIMANT_COUNT = 3;

/** Returns the email for a student number, but only after Firebase Auth accepts the password. */
export const resolveStudentNumber: Handler<'resolveStudentNumber'> = async (
  dependencies,
  _identity,
  data,
) => {
  const { db, verifyPassword } = dependencies;
  const { studentNumber, password } = validateRequest('resolveStudentNumber', data);
  await reserveAttempt(dependencies, studentNumber);

  const emails = await findCandidateEmails(db, studentNumber);
  const results = await Promise.all(emails.map((email) => verifyPassword(email, password)));
  const acceptedEmail = emails.find((_email, index) => results[index] === 'accepted');
  if (acceptedEmail) {
    await releaseAttempt(dependencies, studentNumber);
    return { email: acceptedEmail };
  }
  throw results.includes('throttled')
    ? new RefusalError('too_many_attempts', 'Firebase Auth throttled the password check')
    : new RefusalError('invalid_credentials', 'studentNumber and password match no account');
};

/**
 * Anyone can register with any number. The account with the roster's email and the verified
 * accounts therefore come first, where unverified claimants cannot displace them.
 */
async function findCandidateEmails(db: Database, studentNumber: string): Promise<string[]> {
  const row = (await db.roster.doc(studentNumber).get()).data();
  if (row?.userId) {
    const linkedUser = (await db.users.doc(row.userId).get()).data();
    return linkedUser ? [linkedUser.email] : [];
  }

  const claimants = db.users.where('studentNumber', '==', studentNumber);
  const rankedClaimants = claimants.orderBy('emailVerified', 'desc').orderBy('createdAt', 'desc');
  const candidates = await Promise.all([
    row ? readQuery(claimants.where('email', '==', row.email).limit(1)) : [],
    readQuery(rankedClaimants.limit(MAX_CLAIMANT_COUNT)),
  ]);
  return [...new Set(candidates.flat().map((user) => user.email))];
}
