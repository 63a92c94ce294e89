import { MAX_CLOSED_RANGE_COUNT } from '@skaftin/domain/campus';
import { ClosedRangeRow } from '@/src/components/settings/ClosedRangeRow';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCampusDateTime } from '@/src/hooks/campus/useCampusDateTime';
import { usePullToRefresh } from '@/src/hooks/data/useConnection';
import { getRefusalMessage } from '@/src/messages/errorMessages';
import type { StackScreenProps } from '../../navigation/stack';
import { SettingsList } from './settings-list';

export function CalendarScreen({ navigation }: StackScreenProps<'Calendar'>) {
  const { closedRanges } = useCampus().settings;
  const today = useCampusDateTime().date;
  const { onRefresh } = usePullToRefresh();
  const upcomingRanges = closedRanges.filter(({ endDate }) => endDate >= today);
  const pastRanges = closedRanges.filter(({ endDate }) => endDate < today).reverse();

  return (
    <SettingsList
      title="Calendar"
      description="Close dining for a recess or a public holiday. Closed dates have no meals or lunch vouchers."
      query={{ data: [...upcomingRanges, ...pastRanges], errorMessage: null, retry: onRefresh }}
      renderRow={(range) => (
        <ClosedRangeRow
          key={range.startDate}
          range={range}
          today={today}
          onPress={() => navigation.navigate('EditClosedRange', { range })}
        />
      )}
      emptyIcon="calendar-outline"
      emptyTitle="No closed dates"
      addLabel="Add closed dates"
      onAdd={() => navigation.navigate('EditClosedRange', {})}
      maxCount={MAX_CLOSED_RANGE_COUNT}
      limitMessage={getRefusalMessage('too_many_closed_ranges')}
    />
  );
}
