import { Pressable, StyleSheet, View } from 'react-native';

import { opacity, radius, size, spacing, type ColorRole } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface OptionCardProps {
  icon: IconName;
  iconColor?: ColorRole;
  label: string;
  caption?: string;
  isSelected?: boolean;
  /** Without `onPress` the card is static. */
  onPress?: () => void;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
}

export function OptionCard({
  icon,
  iconColor,
  label,
  caption,
  isSelected = false,
  onPress,
  role = 'radio',
  isDisabled = false,
}: OptionCardProps) {
  const { colors } = useTheme();
  const unselectedColor = isDisabled ? 'textSecondary' : 'text';
  const foreground = isSelected ? 'accent' : unselectedColor;
  const cardStyle = [
    styles.card,
    isSelected
      ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
      : {
          backgroundColor: colors[isDisabled ? 'transparent' : 'surface'],
          borderColor: colors.border,
        },
    isDisabled && styles.disabled,
  ];
  const content = (
    <>
      {role === 'checkbox' && (
        <View style={styles.checkmark}>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={size.iconSmall}
            color={isSelected ? 'accent' : 'control'}
          />
        </View>
      )}
      <Icon name={icon} color={iconColor ?? foreground} />
      <Text variant="label" color={foreground} align="center">
        {label}
      </Text>
      {caption ? (
        <Text variant="footnote" color={isSelected ? 'accent' : 'textSecondary'} align="center">
          {caption}
        </Text>
      ) : null}
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-selected={isSelected} style={cardStyle}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={caption}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  checkmark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  disabled: { borderStyle: 'dashed' },
  pressed: { opacity: opacity.pressed },
});
