import type { CampusDate } from './campusTime';

export interface RosterRow {
  studentNumber: string;
  fullName: string;
  email: string;
  residenceId: string;
  diningPlanId: string | null;
  cardCode: string | null;
  /** The linked student account. */
  userId: string | null;
  /** The date on which the linked account was deleted. Linking resumes on the next date. */
  unlinkedDate: CampusDate | null;
}

/** Maps a card code to its student. A revoked card stays stored, so its code cannot return. */
export interface Card {
  cardCode: string;
  studentNumber: string;
  userId: string | null;
  isRevoked: boolean;
}

export function isLinkable(row: RosterRow, today: CampusDate): boolean {
  return row.userId === null && (row.unlinkedDate === null || row.unlinkedDate < today);
}
