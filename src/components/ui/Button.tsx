import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { opacity, radius, size, spacing, type ColorPair } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useWindowLayout } from './useWindowLayout';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'accent', background: 'accentTint' },
  destructive: { foreground: 'onPrimary', background: 'destructive' },
  destructiveSecondary: { foreground: 'error', background: 'errorTint' },
  text: { foreground: 'accent', background: 'transparent' },
  onGradient: { foreground: 'onGradientFillText', background: 'onGradientFill' },
  onGradientTranslucent: { foreground: 'onGradient', background: 'onGradientTranslucent' },
} as const satisfies Record<string, ColorPair>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces the label with a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shown under the button while `isDisabled`. */
  disabledReason?: string | null;
  /** Tells apart buttons that share a label, such as one per list row. */
  accessibilityLabel?: string;
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ColorPair {
  if (!isDisabled) return VARIANT_COLORS[variant];
  if (variant.startsWith('onGradient')) return VARIANT_COLORS.onGradientTranslucent;
  return { foreground: 'textSecondary', background: variant === 'text' ? 'transparent' : 'muted' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  accessibilityLabel = label,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = getButtonColors(variant, isDisabled);
  const { isLargeText } = useWindowLayout();
  const isDimmed = isDisabled && variant.startsWith('onGradient');

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading}
        onPress={() => onPress()}
        style={({ pressed }) => [
          styles.button,
          { backgroundColor: colors[background] },
          pressed && styles.pressed,
        ]}
      >
        <View style={[styles.content, isDimmed && styles.dimmed, isLoading && styles.hidden]}>
          {icon && !isLargeText && <Icon name={icon} color={foreground} />}
          <Text
            variant="row"
            color={foreground}
            align="center"
            maxFontSizeMultiplier={1.6}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {isLoading && (
          <ActivityIndicator
            aria-hidden
            color={colors[foreground]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Pressable>
      {isDisabled && disabledReason ? (
        <Text variant="caption" color={foreground} align="center">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    minHeight: size.control,
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radius.control,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: opacity.pressed, transform: [{ scale: 0.985 }] },
  dimmed: { opacity: opacity.disabled },
  hidden: { opacity: 0 },
});
