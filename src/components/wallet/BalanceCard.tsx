import type { ReactNode } from 'react';
import { formatAmount } from '@skaftin/domain/money';
import { GradientCard } from '../ui/GradientCard';

interface BalanceCardProps {
  /** `undefined` shows `errorMessage`, or else a skeleton. */
  balanceCents: number | undefined;
  errorMessage?: string | null;
  lastUpdatedText: string | null;
  caption?: string;
  children?: ReactNode;
}

export function BalanceCard({
  balanceCents,
  errorMessage,
  lastUpdatedText,
  caption,
  children,
}: BalanceCardProps) {
  return (
    <GradientCard
      testID="balance-card"
      label="Wallet balance"
      lastUpdatedText={lastUpdatedText}
      value={balanceCents === undefined ? undefined : formatAmount(balanceCents)}
      missingReason={errorMessage}
      caption={caption}
    >
      {children}
    </GradientCard>
  );
}
