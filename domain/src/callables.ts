import type { InferType } from 'yup';
import { accountRequestSchemas, type AccountResponses } from './callables/accounts';
import { admissionRequestSchemas, type AdmissionResponses } from './callables/admissions';
import { paymentRequestSchemas, type PaymentResponses } from './callables/payments';
import { peopleRequestSchemas, type PeopleResponses } from './callables/people';
import { refundRequestSchemas, type RefundResponses } from './callables/refunds';
import { reportRequestSchemas, type ReportResponses } from './callables/reports';
import { rosterRequestSchemas, type RosterResponses } from './callables/roster';
import { settingsRequestSchemas, type SettingsResponses } from './callables/settings';
import { statementRequestSchemas, type StatementResponses } from './callables/statements';
import { voucherRequestSchemas, type VoucherResponses } from './callables/vouchers';
import { withdrawalRequestSchemas, type WithdrawalResponses } from './callables/withdrawals';

/** The request schema of every callable, by name. */
export const requestSchemas = {
  ...accountRequestSchemas,
  ...admissionRequestSchemas,
  ...paymentRequestSchemas,
  ...peopleRequestSchemas,
  ...refundRequestSchemas,
  ...reportRequestSchemas,
  ...rosterRequestSchemas,
  ...settingsRequestSchemas,
  ...statementRequestSchemas,
  ...voucherRequestSchemas,
  ...withdrawalRequestSchemas,
};

type Responses = AccountResponses &
  AdmissionResponses &
  PaymentResponses &
  PeopleResponses &
  RefundResponses &
  ReportResponses &
  RosterResponses &
  SettingsResponses &
  StatementResponses &
  VoucherResponses &
  WithdrawalResponses;

export type CallableName = keyof typeof requestSchemas;
export type CallableRequest<Name extends CallableName> = InferType<(typeof requestSchemas)[Name]>;
export type CallableResponse<Name extends CallableName> = Responses[Name];

/** The names of the callables whose request has `Field`. */
export type CallableNameWith<Field extends string> = {
  [Name in CallableName]: Field extends keyof CallableRequest<Name> ? Name : never;
}[CallableName];

export type MutationName = CallableNameWith<'idempotencyKey'>;

/** A request as its author writes it, before an idempotency key is added. */
export type RequestFields<Name extends CallableName> = Omit<
  CallableRequest<Name>,
  'idempotencyKey'
>;
