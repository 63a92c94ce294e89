import type { LatestReconciliation } from '@skaftin/domain/callables/reports';
import { formatTimestamp } from '@skaftin/domain/campusTime';
import { formatAmount, formatCount, formatQuantity } from '@skaftin/domain/money';
import type { Reconciliation } from '@skaftin/domain/reports';
import { DetailList, type DetailItem } from '../ui/DetailList';
import { ResultView } from '../ui/ResultView';
import { Text } from '../ui/Text';
import { MismatchCard } from './MismatchCard';
import { getReconciliationStatus } from './reconciliationStatus';

interface ReconciliationViewProps {
  latest: LatestReconciliation;
  timezone: string;
}

export function ReconciliationView({ latest, timezone }: ReconciliationViewProps) {
  const { reconciliation, isOverdue } = latest;
  const { resultStatus, icon, title, message } = getReconciliationStatus(latest);
  const mismatches = reconciliation?.mismatches ?? [];
  const unlistedCount = (reconciliation?.mismatchCount ?? 0) - mismatches.length;

  function getDetails({
    checkedAt,
    walletCount,
    mismatchCount,
    orphanedCents,
  }: Reconciliation): DetailItem[] {
    const checkedText = formatTimestamp(checkedAt, timezone);
    const details: DetailItem[] = [
      {
        label: 'Last checked',
        value: isOverdue ? `${checkedText} (overdue)` : checkedText,
        valueColor: isOverdue ? 'warning' : 'text',
      },
      { label: 'Wallets checked', value: formatCount(walletCount) },
      {
        label: "Wallets that don't match",
        value: formatCount(mismatchCount),
        valueColor: mismatchCount > 0 ? 'error' : 'text',
      },
    ];
    if (orphanedCents !== 0) {
      details.push({
        label: 'History without a wallet',
        value: formatAmount(orphanedCents),
        valueColor: 'error',
      });
    }
    return details;
  }

  return (
    <ResultView status={resultStatus} icon={icon} title={title} message={message}>
      {reconciliation && <DetailList items={getDetails(reconciliation)} />}
      {mismatches.map((mismatch) => (
        <MismatchCard key={mismatch.ownerId} mismatch={mismatch} />
      ))}
      {unlistedCount > 0 && (
        <Text color="textSecondary" align="center">
          And {formatQuantity(unlistedCount, 'more wallet')}
        </Text>
      )}
    </ResultView>
  );
}
