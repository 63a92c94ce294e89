import { formatAmount } from '@skaftin/domain/money';
import { getUnspentCents, type Voucher } from '@skaftin/domain/vouchers';
import type { ListRowProps } from '../ui/ListRow';

export type VoucherSummary = Pick<ListRowProps, 'caption' | 'tone' | 'badge'>;

export function getVoucherSummary(voucher: Voucher | null): VoucherSummary {
  if (!voucher) return { caption: 'None today', tone: 'neutral' };
  const value = formatAmount(voucher.valueCents);
  if (voucher.status === 'cancelled') {
    return {
      caption: `Was ${value}`,
      tone: 'neutral',
      badge: { label: 'Cancelled', tone: 'neutral' },
    };
  }
  const unspentCents = getUnspentCents(voucher);
  const caption = `${formatAmount(unspentCents)} left of ${value}`;
  return unspentCents > 0
    ? { caption, tone: 'success', badge: { label: 'Active', tone: 'success' } }
    : { caption, tone: 'neutral', badge: { label: 'Spent', tone: 'neutral' } };
}
