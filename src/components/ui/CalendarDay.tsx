import { format } from 'date-fns/format';
import { Pressable, StyleSheet } from 'react-native';

import { opacity, radius, size } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { Text } from './Text';

interface CalendarDayProps {
  day: Date;
  isInMonth: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function CalendarDay({ day, isInMonth, isSelected, isDisabled, onPress }: CalendarDayProps) {
  const { colors } = useTheme();
  const unselectedColor = isInMonth ? 'text' : 'textSecondary';
  return (
    <Pressable
      role="button"
      aria-label={format(day, 'd MMMM yyyy')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.day,
        pressed && { backgroundColor: colors.accentTint },
        isSelected && { backgroundColor: colors.primary },
        isDisabled && styles.disabled,
      ]}
    >
      <Text
        variant={isInMonth && !isDisabled ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={1.5}
      >
        {day.getDate()}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  day: {
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  disabled: { opacity: opacity.disabled },
});
