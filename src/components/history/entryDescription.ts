import type { HistoryEntry } from '@skaftin/domain/ledger';
import type { Tone } from '@/constants/theme';
import { getStudentLabel } from '../merchant/paymentText';
import { getInitials } from '../ui/getInitials';
import type { IconName } from '../ui/Icon';

interface EntryDescription {
  title: string;
  typeLabel: string;
  tile: { tone: Tone; icon?: IconName; initials?: string };
}

export function describeEntry(entry: HistoryEntry, isMerchant: boolean): EntryDescription {
  const counterparty = isMerchant ? getStudentLabel(entry) : (entry.shopName ?? 'Shop');

  switch (entry.kind) {
    case 'voucher_credit':
      return {
        title: 'Lunch voucher',
        typeLabel: entry.issuedBy === 'scanner' ? 'Issued by card' : 'Requested',
        tile: { icon: 'ticket-outline', tone: 'success' },
      };
    case 'voucher_cancel':
      return {
        title: 'Lunch voucher',
        typeLabel: 'Cancelled',
        tile: { icon: 'close-circle-outline', tone: 'neutral' },
      };
    case 'payment':
      return {
        title: counterparty,
        typeLabel: 'Payment',
        tile: isMerchant
          ? { initials: getInitials(counterparty), tone: 'accent' }
          : { icon: 'storefront-outline', tone: 'accent' },
      };
    case 'refund':
      return {
        title: counterparty,
        typeLabel: 'Refund',
        tile: { icon: 'arrow-undo-outline', tone: isMerchant ? 'neutral' : 'success' },
      };
    case 'withdrawal':
      return {
        title: 'Withdrawal',
        typeLabel: 'To your bank',
        tile: { icon: 'arrow-up-outline', tone: 'neutral' },
      };
    case 'withdrawal_reversal':
      return {
        title: 'Failed withdrawal',
        typeLabel: 'Returned',
        tile: { icon: 'arrow-down-outline', tone: 'warning' },
      };
    case 'expiry':
      return {
        title: 'Month-end balance',
        typeLabel: 'Expired',
        tile: { icon: 'hourglass-outline', tone: 'warning' },
      };
    case 'forfeit':
      return {
        title: 'Closing balance',
        typeLabel: 'Forfeited',
        tile: { icon: 'remove-circle-outline', tone: 'neutral' },
      };
  }
}
