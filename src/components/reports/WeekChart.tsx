import { StyleSheet, View } from 'react-native';
import { formatDate, type CampusDate } from '@skaftin/domain/campusTime';
import { formatCount, formatQuantity } from '@skaftin/domain/money';
import { radius, spacing, textStyles } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;
const PLOT_HEIGHT = MAX_BAR_HEIGHT + spacing.xxs + textStyles.tab.lineHeight;

interface WeekChartProps {
  /** In date order, ending with today. */
  bars: { date: CampusDate; count: number }[];
  /** What `count` counts, in the singular. */
  noun: string;
}

export function WeekChart({ bars, noun }: WeekChartProps) {
  const { colors } = useTheme();
  const maxCount = Math.max(0, ...bars.map(({ count }) => count));

  if (maxCount === 0) {
    return (
      <ListRow
        isFlush
        icon="bar-chart-outline"
        tone="neutral"
        title={`No ${noun}s`}
        caption="In the last seven days"
      />
    );
  }

  return (
    <View style={styles.chart}>
      {bars.map(({ date, count }, index) => {
        const isToday = index === bars.length - 1;
        const textColor = isToday ? 'accent' : 'textSecondary';
        const barStyle = {
          height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT),
          backgroundColor: isToday ? colors.chartBarActive : colors.chartBar,
        };
        const dayName = isToday ? 'Today' : formatDate(date, 'EEEE d MMMM');
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${dayName}: ${formatQuantity(count, noun)}`}
            style={styles.column}
          >
            <View style={styles.plot}>
              <Text variant="tab" color={textColor} align="center" maxFontSizeMultiplier={1}>
                {formatBarCount(count)}
              </Text>
              <View style={[styles.bar, barStyle]} />
            </View>
            <Text variant="caption" color={textColor} align="center" maxFontSizeMultiplier={1.5}>
              {formatDate(date, 'EEEEE')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

/** A column fits four digits on the narrowest phone. */
function formatBarCount(count: number): string {
  return count < 10_000 ? formatCount(count) : `${Math.round(count / 1000)}k`;
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: { flex: 1, gap: spacing.xs },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end', gap: spacing.xxs },
  bar: { marginHorizontal: spacing.xs, borderRadius: radius.badge },
});
