import { Pressable, StyleSheet } from 'react-native';
import { opacity, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { Text } from '../ui/Text';

interface MetricTabProps {
  label: string;
  value: string;
  caption: string;
  isSelected: boolean;
  onPress: () => void;
}

export function MetricTab({ label, value, caption, isSelected, onPress }: MetricTabProps) {
  const { colors } = useTheme();
  const captionColor = isSelected ? 'accent' : 'textSecondary';
  const colorStyle = isSelected
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { borderColor: colors.border };
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${value}, ${caption}`}
      aria-selected={isSelected}
      accessibilityHint="Shows the last seven days in the chart"
      onPress={onPress}
      style={({ pressed }) => [styles.tab, colorStyle, pressed && styles.pressed]}
    >
      <Text variant="caption" color={captionColor}>
        {label}
      </Text>
      <Text variant="title">{value}</Text>
      <Text variant="badge" color={captionColor}>
        {caption}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  pressed: { opacity: opacity.pressed },
});
