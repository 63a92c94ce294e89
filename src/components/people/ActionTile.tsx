import { Pressable, StyleSheet } from 'react-native';
import { opacity, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ActionTile({ icon, label, onPress }: ActionTileProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tile,
        { backgroundColor: colors.accentTint },
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} color="accent" />
      <Text variant="label" color="accent" align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
  },
  pressed: { opacity: opacity.pressed },
});
