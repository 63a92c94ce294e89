import type { User } from './accounts';
import type { CampusDate } from './campusTime';

export const MAX_ROSTER_ROW_COUNT = 100_000;
export const MAX_ROSTER_FILE_MB = 10;
export const MAX_ROSTER_FILE_BYTES = MAX_ROSTER_FILE_MB * 1024 * 1024;

/** The part of a roster row that an admin enters or imports. */
export interface StudentFields {
  studentNumber: string;
  fullName: string;
  email: string;
  residenceId: string;
  diningPlanId: string | null;
  cardCode: string | null;
}

export interface RosterRow extends StudentFields {
  /** The linked student account. */
  userId: string | null;
  /** The date on which the linked account was deleted. Linking resumes on the next date. */
  unlinkedDate: CampusDate | null;
}

/** Maps a card code to its student. A revoked card stays stored, so no import restores it. */
export interface Card {
  cardCode: string;
  studentNumber: string;
  userId: string | null;
  isRevoked: boolean;
}

export function isLinkable(row: RosterRow, today: CampusDate): boolean {
  return row.userId === null && (row.unlinkedDate === null || row.unlinkedDate < today);
}

/** Only such an account can be linked to a roster row. */
export function isVerifiedStudent(user: User): boolean {
  return user.role === 'student' && user.emailVerified;
}

export const EDITABLE_FIELDS = [
  'fullName',
  'email',
  'residenceId',
  'diningPlanId',
  'cardCode',
] as const;
export type EditableField = (typeof EDITABLE_FIELDS)[number];

/** Every field counts as changed when there is no `stored` row. */
export function getChangedFields(
  stored: StudentFields | undefined,
  fields: StudentFields,
): EditableField[] {
  return EDITABLE_FIELDS.filter((field) => stored?.[field] !== fields[field]);
}

/** The headings of the roster template, in column order. */
export const ROSTER_HEADINGS = {
  studentNumber: 'Student number',
  fullName: 'Full name',
  email: 'Email',
  residence: 'Residence',
  diningPlan: 'Dining plan',
  cardCode: 'Card code',
} as const;

export type RosterColumn = keyof typeof ROSTER_HEADINGS;
