import type { ClosedRange } from '@skaftin/domain/campus';
import type { CampusDate } from '@skaftin/domain/campusTime';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { formatDateRange } from './settingsLabels';

interface ClosedRangeRowProps {
  range: ClosedRange;
  today: CampusDate;
  onPress: () => void;
}

export function ClosedRangeRow({ range, today, onPress }: ClosedRangeRowProps) {
  const badge = getBadge(range, today);
  return (
    <ListRow
      icon="calendar-outline"
      tone={badge?.tone}
      title={range.name}
      caption={formatDateRange(range)}
      badge={badge}
      hasChevron
      onPress={onPress}
    />
  );
}

function getBadge({ startDate, endDate }: ClosedRange, today: CampusDate): ListRowProps['badge'] {
  if (endDate < today) return { label: 'Past', tone: 'neutral' };
  return startDate <= today ? { label: 'Now', tone: 'warning' } : undefined;
}
