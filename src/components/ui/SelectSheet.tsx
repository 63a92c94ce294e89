import { Pressable, StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { BottomSheet } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Text } from './Text';

export interface SelectOption<Value extends string = string> {
  value: Value;
  label: string;
  caption?: string;
  icon?: IconName;
}

interface SelectSheetProps<Value extends string> {
  isVisible: boolean;
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  /** Called before `onClose` when an option is pressed. */
  onChange: (value: Value) => void;
  onClose: () => void;
  emptyMessage?: string;
}

export function SelectSheet<Value extends string>({
  isVisible,
  title,
  options,
  value,
  onChange,
  onClose,
  emptyMessage = 'Nothing to choose from yet.',
}: SelectSheetProps<Value>) {
  const { colors } = useTheme();

  const handleSelect = (selectedValue: Value) => {
    onChange(selectedValue);
    onClose();
  };

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} title={title}>
      {options.length === 0 && (
        <Text color="textSecondary" align="center">
          {emptyMessage}
        </Text>
      )}
      <View role="radiogroup" style={styles.options}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              accessibilityHint={option.caption}
              onPress={() => handleSelect(option.value)}
              style={({ pressed }) => [
                styles.option,
                isSelected && { backgroundColor: colors.accentTint },
                pressed && { backgroundColor: colors.muted },
              ]}
            >
              <ListRow
                title={option.label}
                caption={option.caption}
                icon={option.icon}
                trailing={
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    color={isSelected ? 'accent' : 'control'}
                  />
                }
              />
            </Pressable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.md },
  option: { borderRadius: radius.card },
});
