import { Pressable, StyleSheet } from 'react-native';

import { opacity, radius, size, type ColorPair, type ColorRole } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { Icon, type IconName } from './Icon';

const VARIANT_COLORS = {
  plain: { foreground: 'text', background: 'transparent' },
  tint: { foreground: 'accent', background: 'accentTint' },
  onCamera: { foreground: 'onCamera', background: 'cameraControl' },
} as const satisfies Record<string, ColorPair>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** Overrides the icon colour of `variant`. */
  color?: ColorRole;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isSelected,
  isDisabled = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors[isSelected ? 'primary' : background] },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color={isSelected ? 'onPrimary' : (color ?? foreground)} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  pressed: { opacity: opacity.pressed, transform: [{ scale: 0.92 }] },
  disabled: { opacity: opacity.disabled },
});
