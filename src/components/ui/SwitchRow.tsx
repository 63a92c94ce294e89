import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { opacity } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'caption' | 'icon' | 'tone' | 'isFlush' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch's touch target and its accessibility element. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const { title, caption, isDisabled } = rowProps;
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={caption}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.control}>
            <Switch
              value={value}
              disabled={isDisabled}
              thumbColor={colors.switchThumb}
              trackColor={{ false: colors.control, true: colors.primary }}
              ios_backgroundColor={colors.control}
            />
          </View>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { pointerEvents: 'none' },
  pressed: { opacity: opacity.pressed },
});
