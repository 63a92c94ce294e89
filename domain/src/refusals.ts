import type { AccountRefusalCode } from './callables/accounts';
import type { AdmissionRefusalCode } from './callables/admissions';
import type { PaymentRefusalCode } from './callables/payments';
import type { PeopleRefusalCode } from './callables/people';
import type { RefundRefusalCode } from './callables/refunds';
import type { RosterRefusalCode } from './callables/roster';
import type { SettingsRefusalCode } from './callables/settings';
import type { StatementRefusalCode } from './callables/statements';
import type { VoucherRefusalCode } from './callables/vouchers';
import type { WithdrawalRefusalCode } from './callables/withdrawals';
import type { EpochMs } from './campusTime';

/** The codes that more than one feature returns. */
export type CommonRefusalCode =
  | 'unauthenticated'
  | 'email_unverified'
  | 'not_registered'
  | 'account_inactive'
  | 'wrong_role'
  | 'recent_sign_in_required'
  | 'invalid_request'
  | 'not_found'
  | 'campus_not_configured'
  | 'idempotency_key_reused'
  | 'idempotency_key_voided'
  | 'insufficient_funds'
  | 'unknown_code'
  | 'expired_code'
  | 'unknown_card'
  | 'revoked_card'
  | 'unknown_student_number'
  | 'student_not_registered'
  | 'student_inactive';

export type RefusalCode =
  | CommonRefusalCode
  | AccountRefusalCode
  | AdmissionRefusalCode
  | PaymentRefusalCode
  | PeopleRefusalCode
  | RefundRefusalCode
  | RosterRefusalCode
  | SettingsRefusalCode
  | StatementRefusalCode
  | VoucherRefusalCode
  | WithdrawalRefusalCode;

export interface RefusalDetails {
  /** The path of the request field that caused the refusal. */
  field?: string;
  /** The caller's own balance, with `insufficient_funds`. */
  balanceCents?: number;
  /** The roster name, with a refused admission. */
  studentName?: string;
  /** With `already_admitted`. */
  firstAdmission?: { createdAt: EpochMs; residenceId: string };
}

/** An expected refusal. `message` is for programmers; the app derives its text from `code`. */
export class RefusalError extends Error {
  override readonly name = 'RefusalError';
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, message: string, details: RefusalDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** The form in which a `RefusalError` crosses the network, as `HttpsError.details`. */
export type SerialisedRefusal = RefusalDetails & { code: RefusalCode };
