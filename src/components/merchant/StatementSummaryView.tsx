import type { StatementSummary } from '@skaftin/domain/callables/statements';
import { formatAmount, formatQuantity } from '@skaftin/domain/money';
import { FundsTable } from '../reports/FundsTable';
import { Card } from '../ui/Card';
import { GradientCard } from '../ui/GradientCard';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';

interface StatementSummaryViewProps {
  summary: StatementSummary;
}

export function StatementSummaryView({ summary }: StatementSummaryViewProps) {
  return (
    <>
      <GradientCard
        label="Takings"
        value={formatAmount(summary.paymentCents + summary.refundCents)}
        caption={`From ${formatQuantity(summary.paymentCount, 'payment')}, after refunds`}
      />
      <SectionTitle title="Your wallet" />
      <Card>
        <FundsTable
          lines={[
            { label: 'Opening balance', amountCents: summary.openingCents },
            { label: 'Payments', amountCents: summary.paymentCents },
            { label: 'Refunds', amountCents: summary.refundCents },
            { label: 'Withdrawals', amountCents: summary.withdrawalCents },
          ]}
          total={{ label: 'Closing balance', amountCents: summary.closingCents }}
        />
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        The statement is a CSV spreadsheet of every payment, refund and withdrawal.
      </Text>
    </>
  );
}
