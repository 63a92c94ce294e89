import { object, string, type InferType, type ISchema } from 'yup';
import type { User } from '../accounts';
import {
  amountCentsSchema,
  createTextSchema,
  fullNameSchema,
  idSchema,
  studentNumberSchema,
} from '../fieldSchemas';
import { createMutationSchema, type EmptyResponse } from './contract';

/** Firebase Auth's refusals, which the app converts to the same form as a callable's. */
export type AuthRefusalCode =
  | 'invalid_credentials'
  | 'wrong_password'
  | 'email_in_use'
  | 'invalid_email'
  | 'weak_password'
  | 'login_disabled'
  | 'session_expired'
  | 'too_many_requests';

export type AccountRefusalCode =
  | AuthRefusalCode
  | 'too_many_attempts'
  | 'account_not_pending'
  | 'account_deleted'
  | 'last_admin'
  | 'balance_changed'
  | 'balance_withdrawable'
  | 'withdrawal_in_progress';

export const REGISTRATION_ROLES = ['student', 'scanner', 'merchant'] as const;
export type RegistrationRole = (typeof REGISTRATION_ROLES)[number];

export const MIN_PASSWORD_LENGTH = 8;
/** Firebase Auth's own limit. */
const MAX_PASSWORD_LENGTH = 4096;

export const passwordSchema = string()
  .required('Enter your password.')
  .max(MAX_PASSWORD_LENGTH, 'That password is too long.');

export const newPasswordSchema = passwordSchema
  .required('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

/** A student can register by email alone, because linking copies the number from the roster. */
const optionalStudentNumberSchema = studentNumberSchema
  .notRequired()
  .min(1)
  .transform((text: string | null) => text || null)
  .default(null)
  .defined();

/** A field that follows `schema` for `role` and is `null` for every other role. */
function createRoleFieldSchema(role: RegistrationRole, schema: ISchema<string | null>) {
  return string()
    .nullable()
    .defined()
    .when('role', {
      is: role,
      then: () => schema,
      otherwise: (field) =>
        field
          .transform(() => null)
          .default(null)
          .oneOf([null]),
    });
}

export const accountDetailsSchema = object({
  role: string<RegistrationRole>().oneOf(REGISTRATION_ROLES).required(),
  fullName: fullNameSchema,
  studentNumber: createRoleFieldSchema('student', optionalStudentNumberSchema),
  shopName: createRoleFieldSchema('merchant', createTextSchema("Enter your shop's name.", 60)),
});

export type AccountDetails = InferType<typeof accountDetailsSchema>;

export const accountRequestSchemas = {
  registerAccount: accountDetailsSchema,
  confirmRegistration: object({}),
  resolveStudentNumber: object({ studentNumber: studentNumberSchema, password: passwordSchema }),
  listPendingAccounts: object({}),
  activateAccount: createMutationSchema({ userId: idSchema }),
  rejectAccount: createMutationSchema({ userId: idSchema }),
  /** `forfeitCents` is the balance that the user agreed to lose. */
  deleteAccount: object({ forfeitCents: amountCentsSchema.min(0) }),
};

export type PendingAccount = Pick<User, 'id' | 'email' | 'role' | 'registeredName' | 'shopName'>;

export interface AccountResponses {
  registerAccount: EmptyResponse;
  confirmRegistration: EmptyResponse;
  resolveStudentNumber: { email: string };
  /** `accounts` holds the oldest registrations, so it can be shorter than `totalCount`. */
  listPendingAccounts: { accounts: PendingAccount[]; totalCount: number };
  activateAccount: EmptyResponse;
  rejectAccount: EmptyResponse;
  deleteAccount: { forfeitedCents: number };
}
