import type { CardVoucherAction } from '@/src/hooks/vouchers/useCardVoucher';

export const CARD_VOUCHER_TITLES: Record<CardVoucherAction, string> = {
  issue: 'Issue voucher',
  cancel: 'Cancel voucher',
};
