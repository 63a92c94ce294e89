import { formatDate, getCampusDateTime } from '@skaftin/domain/campusTime';
import { formatAmount, formatQuantity } from '@skaftin/domain/money';
import type { PayoutBatch } from '@skaftin/domain/withdrawals';
import { ListRow } from '../ui/ListRow';

interface BatchRowProps {
  batch: PayoutBatch;
  timezone: string;
  onPress: () => void;
}

export function BatchRow({ batch, timezone, onPress }: BatchRowProps) {
  const isSettled = batch.processingCount === 0;
  const tone = isSettled ? 'success' : 'warning';
  const dateText = formatDate(getCampusDateTime(batch.createdAt, timezone).date, 'd MMM');
  return (
    <ListRow
      icon={isSettled ? 'checkmark-done-outline' : 'layers-outline'}
      tone={tone}
      title={`Batch ${batch.sequenceNumber}`}
      caption={`${dateText} · ${formatQuantity(batch.withdrawalCount, 'withdrawal')}`}
      value={formatAmount(batch.totalCents)}
      badge={{ label: isSettled ? 'Done' : `${batch.processingCount} to pay`, tone }}
      onPress={onPress}
    />
  );
}
