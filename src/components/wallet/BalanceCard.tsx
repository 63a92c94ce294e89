import type { ReactNode } from 'react';
import { formatAmount } from '@skaftin/domain/money';
import { GradientCard } from '../ui/GradientCard';

interface BalanceCardProps {
  /** `undefined` shows a skeleton. */
  balanceCents: number | undefined;
  lastUpdatedText: string | null;
  caption?: string;
  children?: ReactNode;
}

export function BalanceCard({
  balanceCents,
  lastUpdatedText,
  caption,
  children,
}: BalanceCardProps) {
  return (
    <GradientCard
      testID="balance-card"
      label={lastUpdatedText ? `Wallet balance · ${lastUpdatedText}` : 'Wallet balance'}
      value={balanceCents === undefined ? undefined : formatAmount(balanceCents)}
      caption={caption}
    >
      {children}
    </GradientCard>
  );
}
