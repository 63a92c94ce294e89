import { RefusalError } from '@skaftin/domain/refusals';
import { requireIdentity } from '../calls/authorisation';
import { createCall } from '../calls/call';
import type { Handler, Identity } from '../calls/handler';
import { validateRequest } from '../calls/validateRequest';
import { readDocuments } from '../database/readDocuments';
import { openWallet } from '../ledger/posting';
import { linkRosterRow } from '../roster/rosterWrites';
import { getDeletionCollection } from './deletionRecord';
import { findLinkableRow } from './rosterLinking';
import { createUserDocument, createUserSearchTerms } from './userDocument';

/** Creates the caller's `users` document and wallet. A repeated call keeps the first details. */
export const registerAccount: Handler<'registerAccount'> = async (
  { db, clock },
  optionalIdentity,
  data,
) => {
  const identity = requireIdentity(optionalIdentity);
  const { role, fullName, studentNumber, shopName } = validateRequest('registerAccount', data);
  const user = createUserDocument({
    id: identity.userId,
    email: requireEmail(identity),
    studentNumber,
    role,
    emailVerified: false,
    status: role === 'student' ? 'active' : 'pending',
    registeredName: fullName,
    shopName,
    createdAt: clock.getNow(),
  });

  await db.firestore.runTransaction(async (transaction) => {
    const context = { db, transaction, now: user.createdAt };
    const { existingUser, deletion } = await readDocuments(context, {
      existingUser: db.users.doc(user.id),
      deletion: getDeletionCollection(db).doc(user.id),
    });
    if (deletion) throw new RefusalError('account_deleted', "the caller's account was deleted");
    if (existingUser) return;

    transaction.create(db.users.doc(user.id), user);
    if (role !== 'scanner') openWallet(context, { ownerId: user.id, ownerRole: role });
  });
  return {};
};

/** Records that the caller's email is verified, and links a student to their roster row. */
export const confirmRegistration: Handler<'confirmRegistration'> = async (
  dependencies,
  identity,
  data,
) => {
  const call = await createCall('confirmRegistration', dependencies, identity, data);
  const { db, callerId, now, dateTime } = call;
  // A login's email can change after registration, and only the token's address is verified.
  const email = requireEmail(call.identity);

  await db.firestore.runTransaction(async (transaction) => {
    const context = { db, transaction, now };
    const { user } = await readDocuments(context, { user: db.users.doc(callerId) });
    if (!user) throw new RefusalError('not_registered', 'the caller has no users document');

    const verifiedUser = { ...user, email, emailVerified: true };
    const row = await findLinkableRow(context, verifiedUser, dateTime.date);

    const searchTerms = createUserSearchTerms(verifiedUser);
    transaction.update(db.users.doc(callerId), { email, emailVerified: true, searchTerms });
    if (row) linkRosterRow(context, row, verifiedUser);
  });
  return {};
};

function requireEmail({ email }: Identity): string {
  if (email === null) throw new RefusalError('invalid_email', 'the ID token has no email claim');
  return email;
}
