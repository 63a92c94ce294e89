import { StyleSheet, View } from 'react-native';
import { MEALS } from '@skaftin/domain/campus';
import { formatCount } from '@skaftin/domain/money';
import { getAdmissionTotal, type ResidenceAdmissions } from '@skaftin/domain/reports';
import { spacing } from '@/constants/theme';
import { MEAL_LABELS } from '../meals/mealLabels';
import { EqualColumns } from '../ui/EqualColumns';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface ResidenceMealsRowProps {
  residence: ResidenceAdmissions;
}

export function ResidenceMealsRow({ residence }: ResidenceMealsRowProps) {
  const total = formatCount(getAdmissionTotal(residence));
  return (
    <View style={styles.row}>
      <ListRow isFlush icon="business-outline" title={residence.name} value={total} />
      <EqualColumns minColumnWidth={72} gap={spacing.sm}>
        {MEALS.map((meal) => (
          <View key={meal} accessible aria-label={`${MEAL_LABELS[meal]}, ${residence[meal]}`}>
            <Text variant="caption" color="textSecondary">
              {MEAL_LABELS[meal]}
            </Text>
            <Text variant="bodyStrong">{formatCount(residence[meal])}</Text>
          </View>
        ))}
      </EqualColumns>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
