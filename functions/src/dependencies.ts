import type { EpochMs } from '@skaftin/domain/campusTime';
import type { Auth } from 'firebase-admin/auth';
import type { PasswordVerifier } from './accounts/passwordVerifier';
import type { Database } from './database/database';
import type { PayoutProvider } from './withdrawals/payoutProvider';

export interface Clock {
  getNow(): EpochMs;
}

/** Everything outside the handlers. An entry point builds it once per instance. */
export interface Dependencies {
  db: Database;
  auth: Auth;
  clock: Clock;
  verifyPassword: PasswordVerifier;
  payoutProvider: PayoutProvider;
}
