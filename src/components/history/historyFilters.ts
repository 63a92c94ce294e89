import type { LedgerEntryKind } from '@skaftin/domain/ledger';

export interface HistoryFilter {
  label: string;
  /** `null` matches every kind. */
  kinds: readonly LedgerEntryKind[] | null;
  emptyTitle: string;
  emptyMessage: string;
}

export const ALL_FILTER: HistoryFilter = {
  label: 'All',
  kinds: null,
  emptyTitle: 'Nothing here yet',
  emptyMessage: 'Money in and out will show here.',
};

const PAYMENT_FILTER: HistoryFilter = {
  label: 'Payments',
  kinds: ['payment', 'refund'],
  emptyTitle: 'No payments yet',
  emptyMessage: 'Payments and refunds will show here.',
};

const VOUCHER_FILTER: HistoryFilter = {
  label: 'Vouchers',
  kinds: ['voucher_credit', 'voucher_cancel', 'expiry'],
  emptyTitle: 'No vouchers yet',
  emptyMessage: 'Your lunch vouchers will show here.',
};

const WITHDRAWAL_FILTER: HistoryFilter = {
  label: 'Withdrawals',
  kinds: ['withdrawal', 'withdrawal_reversal'],
  emptyTitle: 'No withdrawals yet',
  emptyMessage: 'Money you send to your bank will show here.',
};

export const STUDENT_FILTERS = [ALL_FILTER, PAYMENT_FILTER, VOUCHER_FILTER];
export const MERCHANT_FILTERS = [ALL_FILTER, PAYMENT_FILTER, WITHDRAWAL_FILTER];
