import type { EpochMs } from './campusTime';
import type { VoucherIssuer } from './vouchers';

/** Stored under `ownerId`. `balanceCents` equals the sum of the wallet's ledger entries. */
export interface Wallet {
  ownerId: string;
  ownerRole: 'student' | 'merchant';
  balanceCents: number;
  /** A copy of the entry that was committed last, written in the same commit. */
  latestEntry: LedgerEntry | null;
}

export type LedgerEntryKind =
  | 'voucher_credit'
  | 'voucher_cancel'
  | 'payment'
  | 'refund'
  | 'withdrawal'
  | 'withdrawal_reversal'
  | 'expiry'
  | 'forfeit';

/** Immutable, so it holds no personal details that deleting an account would have to remove. */
export interface LedgerEntry {
  id: string;
  walletId: string;
  /** Positive for a credit, negative for a debit. */
  amountCents: number;
  kind: LedgerEntryKind;
  /** The voucher, payment or withdrawal id; the month of an expiry; the user id of a forfeit. */
  refId: string;
  createdAt: EpochMs;
  /** Present on `payment` and `refund`. */
  shopName?: string;
  /** The payment's short reference. Present on `payment` and `refund`. */
  reference?: string;
  /** Present on `voucher_credit`. */
  issuedBy?: VoucherIssuer;
}

/** A ledger entry, joined for a merchant with the `studentName` of its payment. */
export interface HistoryEntry extends LedgerEntry {
  studentName?: string | null;
}
