import type { StudentProfile, User } from '@skaftin/domain/accounts';
import type { Admission, AdmissionAttempt } from '@skaftin/domain/admissions';
import type { DiningPlan, MealWindow, Residence, Settings } from '@skaftin/domain/campus';
import type { EpochMs } from '@skaftin/domain/campusTime';
import type { HistoryEntry, Wallet } from '@skaftin/domain/ledger';
import type { DailyRevenue, Payment } from '@skaftin/domain/payments';
import type { QrToken } from '@skaftin/domain/qrPayload';
import type { Voucher } from '@skaftin/domain/vouchers';
import type { BankAccount, Withdrawal } from '@skaftin/domain/withdrawals';

/** A refund or withdrawal that was sent and whose response has not arrived. */
export interface UnansweredDebit {
  scope: string;
  request: { amountCents: number; idempotencyKey: string };
  expiresAt: EpochMs;
}

/** The values that survive a restart, so that the app renders without waiting for the network. */
export interface SavedValues {
  user: User | null;
  /** When another verification email may be sent, on the device's clock. */
  verificationResendAt: EpochMs;
  /** Server time minus device time. */
  clockOffsetMs: number;
  settings: Settings | null;
  mealWindows: MealWindow[];
  diningPlans: DiningPlan[];
  residences: Residence[];
  wallet: Wallet | null;
  historyPage: HistoryEntry[];
  isSoundMuted: boolean;

  studentProfile: StudentProfile | null;
  studentDiningPlan: DiningPlan | null;
  studentResidence: Residence | null;
  voucher: Voucher | null;
  /** A charge whose approval was sent and whose outcome has not arrived. */
  unconfirmedCharge: Payment | null;
  admissions: Admission[];
  qrToken: QrToken;

  selectedResidenceId: string;
  unansweredAdmissions: AdmissionAttempt[];

  dailyRevenue: DailyRevenue | null;
  recentPayments: Payment[];
  bankAccount: BankAccount | null;
  withdrawals: Withdrawal[];
  unansweredDebits: UnansweredDebit[];
}

export type SavedKey = keyof SavedValues;

export interface SavedEntry<Value> {
  value: Value;
  /** On the device's clock. */
  savedAt: EpochMs;
}

export type SavedData = { [Key in SavedKey]?: SavedEntry<SavedValues[Key]> };
