import type { DiningPlan, Residence } from '@skaftin/domain/campus';
import { RefusalError } from '@skaftin/domain/refusals';
import type { Card, RosterRow, StudentFields } from '@skaftin/domain/roster';
import { readExistingDocuments } from '../database/readDocuments';
import type { TransactionContext } from '../database/transactionContext';
import { indexBy } from '../indexBy';
import { getCardReference } from '../students/cardLookup';
import { getRosterEmailReference, type RosterEmail } from './rosterWrites';

/** The stored documents against which a change to some students is checked. */
export interface RosterState {
  rows: Map<string, RosterRow>;
  emails: Map<string, RosterEmail>;
  cards: Map<string, Card>;
  residences: Map<string, Residence>;
  diningPlans: Map<string, DiningPlan>;
}

export type Conflict =
  | { code: 'roster_email_taken'; field: 'email'; ownerNumber: string }
  | { code: 'card_taken' | 'card_blocked'; field: 'cardCode'; ownerNumber: string }
  | { code: 'unknown_residence'; field: 'residenceId' }
  | { code: 'unknown_dining_plan'; field: 'diningPlanId' };

/** Reads by document id only, so neither its cost nor its locks grow with the roster. */
export async function readRosterState(
  context: TransactionContext,
  students: StudentFields[],
): Promise<RosterState> {
  const { db } = context;
  const getValues = (field: keyof StudentFields) =>
    students.map((student) => student[field]).filter((value) => value !== null);

  const rowReferences = getValues('studentNumber').map((id) => db.roster.doc(id));
  const emailReferences = getValues('email').map((email) => getRosterEmailReference(db, email));
  const cardReferences = getValues('cardCode').map((cardCode) => getCardReference(db, cardCode));
  const residenceReferences = getValues('residenceId').map((id) => db.residences.doc(id));
  const planReferences = getValues('diningPlanId').map((id) => db.diningPlans.doc(id));

  const [rows, emails, cards, residences, diningPlans] = await Promise.all([
    readExistingDocuments(context, rowReferences),
    readExistingDocuments(context, emailReferences),
    readExistingDocuments(context, cardReferences),
    readExistingDocuments(context, residenceReferences),
    readExistingDocuments(context, planReferences),
  ]);
  return {
    rows: indexBy(rows, 'studentNumber'),
    emails: indexBy(emails, 'email'),
    cards: indexBy(cards, 'cardCode'),
    residences: indexBy(residences, 'id'),
    diningPlans: indexBy(diningPlans, 'id'),
  };
}

/** Keeps the stored account link, and the stored card when `student` has none. */
export function mergeStudent(stored: RosterRow | undefined, student: StudentFields): RosterRow {
  return {
    ...student,
    cardCode: student.cardCode ?? stored?.cardCode ?? null,
    userId: stored?.userId ?? null,
    unlinkedDate: stored?.unlinkedDate ?? null,
  };
}

/** Also keeps the stored card when the file still lists a card that has been revoked. */
export function mergeImportedStudent(state: RosterState, student: StudentFields): RosterRow {
  const isRevoked = student.cardCode !== null && state.cards.get(student.cardCode)?.isRevoked;
  const cardCode = isRevoked ? null : student.cardCode;
  return mergeStudent(state.rows.get(student.studentNumber), { ...student, cardCode });
}

export function findConflict(state: RosterState, row: StudentFields): Conflict | null {
  // A stored residence or plan cannot have been deleted, and `state` may not include it.
  const stored = state.rows.get(row.studentNumber);
  const { residenceId, diningPlanId } = row;
  if (residenceId !== stored?.residenceId && !state.residences.has(residenceId)) {
    return { code: 'unknown_residence', field: 'residenceId' };
  }
  if (
    diningPlanId !== null &&
    diningPlanId !== stored?.diningPlanId &&
    !state.diningPlans.has(diningPlanId)
  ) {
    return { code: 'unknown_dining_plan', field: 'diningPlanId' };
  }
  const emailOwner = state.emails.get(row.email);
  if (emailOwner && emailOwner.studentNumber !== row.studentNumber) {
    return { code: 'roster_email_taken', field: 'email', ownerNumber: emailOwner.studentNumber };
  }
  const card = row.cardCode === null ? undefined : state.cards.get(row.cardCode);
  if (card && (card.isRevoked || card.studentNumber !== row.studentNumber)) {
    const code = card.isRevoked ? 'card_blocked' : 'card_taken';
    return { code, field: 'cardCode', ownerNumber: card.studentNumber };
  }
  return null;
}

export function createConflictRefusal({ code, field }: Conflict): RefusalError {
  return new RefusalError(code, `${field} conflicts with the stored data: ${code}`, { field });
}
