import type { WithdrawalStatus } from '@skaftin/domain/withdrawals';
import type { Tone } from '@/constants/theme';
import type { IconName } from '../ui/Icon';

export const WITHDRAWAL_STATUS_STYLES = {
  requested: { label: 'Requested', tone: 'neutral', icon: 'paper-plane-outline' },
  processing: { label: 'Processing', tone: 'warning', icon: 'time-outline' },
  paid: { label: 'Paid', tone: 'success', icon: 'checkmark-circle-outline' },
  failed: { label: 'Failed', tone: 'error', icon: 'close-circle-outline' },
} as const satisfies Record<WithdrawalStatus, { label: string; tone: Tone; icon: IconName }>;

export const REVERSAL_MESSAGE = 'The money is back in your wallet.';
