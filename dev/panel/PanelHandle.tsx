import { Pressable, StyleSheet } from 'react-native';

import { opacity, radius, size, spacing } from '@/constants/theme';
import { Icon } from '@/src/components/ui/Icon';
import { useTheme } from '@/src/hooks/useTheme';

/** A tab on the right edge. It fits inside the screen padding, so it covers no content. */
export function PanelHandle({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();

  return (
    <Pressable
      role="button"
      aria-label="Open dev panel"
      hitSlop={spacing.md}
      onPress={onPress}
      style={({ pressed }) => [
        styles.handle,
        { backgroundColor: colors.cameraControl },
        pressed && styles.pressed,
      ]}
    >
      <Icon name="construct" size={14} color="onCamera" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: size.screenPadding,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.control,
    borderBottomLeftRadius: radius.control,
  },
  pressed: { opacity: opacity.pressed },
});
