import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { CalendarDay } from './CalendarDay';
import { IconButton } from './IconButton';
import { Text } from './Text';

const DAYS_PER_WEEK = 7;
// Six weeks hold any month, so the month buttons stay in position while paging.
const CELL_COUNT = 6 * DAYS_PER_WEEK;

/** Every date is a `yyyy-MM-dd` string. */
interface CalendarProps {
  /** Empty when no date is chosen. */
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
}

export function Calendar({ value, minDate, maxDate, onChange }: CalendarProps) {
  const initialDate = value || minDate || maxDate;
  const [month, setMonth] = useState(() =>
    startOfMonth(initialDate ? parseISO(initialDate) : new Date()),
  );
  const firstDay = startOfWeek(month, { weekStartsOn: 1 });
  const days = Array.from({ length: CELL_COUNT }, (_, index) => addDays(firstDay, index));

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          color="accent"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text aria-live="polite" variant="row" align="center" style={styles.month}>
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          color="accent"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <Text
            key={day.getDay()}
            variant="badge"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {format(day, 'EEE')}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        {days.map((day) => {
          const date = format(day, 'yyyy-MM-dd');
          const isOutOfRange = Boolean((minDate && date < minDate) || (maxDate && date > maxDate));
          return (
            <View key={date} style={styles.column}>
              <CalendarDay
                day={day}
                isInMonth={day.getMonth() === month.getMonth()}
                isSelected={date === value}
                isDisabled={isOutOfRange}
                onPress={() => onChange(date)}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.sm, marginHorizontal: -spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: '14.28%' },
});
