import { boolean, object, string, type InferType } from 'yup';
import { ROLES, type AccountStatus, type Role, type User } from '../accounts';
import type { Admission } from '../admissions';
import type { AuditLogEntry } from '../audit';
import { normaliseCardCode } from '../cardCode';
import {
  cursorSchema,
  emailSchema,
  fullNameSchema,
  idSchema,
  studentNumberSchema,
} from '../fieldSchemas';
import type { LedgerEntry } from '../ledger';
import type { RosterRow } from '../roster';
import { createMutationSchema, type EmptyResponse, type Page } from './contract';

export type PeopleRefusalCode =
  | 'student_number_taken'
  | 'roster_email_taken'
  | 'card_taken'
  | 'card_blocked'
  | 'unknown_residence'
  | 'unknown_dining_plan'
  | 'already_linked'
  | 'linkable_tomorrow'
  | 'account_not_linkable'
  | 'cannot_suspend_self'
  | 'account_status_changed';

export const MAX_SEARCH_TEXT_LENGTH = 254;

/** `unregistered` is a roster row without an account. `unlinked`, the reverse, needs search text. */
const PEOPLE_FILTERS = [
  'all',
  ...ROLES,
  'pending',
  'suspended',
  'rejected',
  'unregistered',
  'unlinked',
] as const;
export type PeopleFilter = (typeof PEOPLE_FILTERS)[number];

/** Casts typed text to its canonical code, and blank text to `null`. */
export const cardCodeSchema = string()
  .transform((text: string | null) => (text?.trim() ? (normaliseCardCode(text) ?? text) : null))
  .nullable()
  .test(
    'card-code',
    'A card code has 4 to 128 letters and digits.',
    (text) => typeof text !== 'string' || normaliseCardCode(text) === text,
  );

export const studentFieldSchemas = {
  studentNumber: studentNumberSchema,
  fullName: fullNameSchema,
  email: emailSchema,
  residenceId: idSchema,
  diningPlanId: idSchema.nullable(),
  /** `null` leaves the stored card as it is. */
  cardCode: cardCodeSchema.defined(),
};

/** `id` is a user id for an `account`, and a student number for a `rosterRow`. */
const personKeySchema = object({
  source: string<'account' | 'rosterRow'>().oneOf(['account', 'rosterRow']).required(),
  id: idSchema,
});
export type PersonKey = InferType<typeof personKeySchema>;

export const peopleRequestSchemas = {
  searchPeople: object({
    searchText: string().max(MAX_SEARCH_TEXT_LENGTH).defined(),
    filter: string<PeopleFilter>().oneOf(PEOPLE_FILTERS).required(),
    cursor: cursorSchema,
  }),
  getPerson: personKeySchema,
  saveStudent: createMutationSchema({ ...studentFieldSchemas, isNew: boolean().required() }),
  linkAccount: createMutationSchema({ studentNumber: studentNumberSchema, userId: idSchema }),
  replaceCard: createMutationSchema({
    studentNumber: studentNumberSchema,
    /** `null` revokes the current card without a replacement. */
    cardCode: cardCodeSchema.defined(),
    isRevokedCardAllowed: boolean().required(),
  }),
  suspendAccount: createMutationSchema({ userId: idSchema }),
  /** Activates a suspended or rejected account. */
  reinstateAccount: createMutationSchema({ userId: idSchema }),
  listAuditEvents: object({ cursor: idSchema.nullable() }),
};

export interface PersonSummary {
  key: PersonKey;
  name: string;
  email: string;
  studentNumber: string | null;
  role: Role;
  status: AccountStatus | 'unregistered' | 'unverified' | 'unlinked';
}

export interface PersonDetails {
  summary: PersonSummary;
  account: Pick<User, 'id' | 'status' | 'registeredName' | 'createdAt'> | null;
  rosterRow: RosterRow | null;
  residenceName: string | null;
  diningPlanName: string | null;
  /** `null` for a person without a wallet. */
  balanceCents: number | null;
  /** Newest first. */
  recentActivity: (LedgerEntry | Admission)[];
}

export interface PeopleResponses {
  searchPeople: Page<PersonSummary>;
  getPerson: PersonDetails;
  saveStudent: EmptyResponse;
  linkAccount: EmptyResponse;
  replaceCard: EmptyResponse;
  suspendAccount: EmptyResponse;
  reinstateAccount: EmptyResponse;
  listAuditEvents: Page<AuditLogEntry>;
}
