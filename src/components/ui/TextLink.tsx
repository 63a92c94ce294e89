import { Pressable, StyleSheet } from 'react-native';

import { opacity, size, type ColorRole } from '@/constants/theme';

import { Text } from './Text';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  color?: ColorRole;
}

/** An inline action with no horizontal padding and a full-height touch target. */
export function TextLink({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'accent',
}: TextLinkProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: opacity.pressed },
});
