import { StyleSheet, View } from 'react-native';
import { addMonths, formatDate, getFirstDate, type CampusMonth } from '@skaftin/domain/campusTime';
import { spacing } from '@/constants/theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

interface MonthStepperProps {
  month: CampusMonth;
  currentMonth: CampusMonth;
  onChange: (month: CampusMonth) => void;
}

export function MonthStepper({ month, currentMonth, onChange }: MonthStepperProps) {
  const monthName = formatDate(getFirstDate(month), 'MMMM yyyy');
  const isCurrent = month >= currentMonth;
  useAnnouncement(monthName);

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label="Previous month"
        variant="tint"
        onPress={() => onChange(addMonths(month, -1))}
      />
      <View accessible style={styles.title}>
        <Text variant="row" align="center">
          {monthName}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {isCurrent ? 'So far this month' : 'Full month'}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        variant="tint"
        isDisabled={isCurrent}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
