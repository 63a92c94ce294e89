import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { FieldLayout } from './FieldLayout';
import { Icon, type IconName } from './Icon';
import { InputFrame } from './InputFrame';
import { Text } from './Text';

export interface PickerFieldProps {
  label: string;
  /** The chosen value as displayed; `undefined` shows `placeholder`. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  errorMessage?: string | null;
  hint?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A button in the shape of a text field, which opens a sheet. */
export function PickerField({
  label,
  valueText,
  placeholder = 'Choose',
  icon,
  errorMessage,
  hint,
  isDisabled = false,
  onPress,
}: PickerFieldProps) {
  const handlePress = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <FieldLayout label={label} errorMessage={errorMessage} hint={hint}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText ?? placeholder}
        disabled={isDisabled}
        onPress={handlePress}
      >
        {({ pressed }) => (
          <InputFrame
            icon={icon}
            isFocused={pressed}
            isInvalid={Boolean(errorMessage)}
            isDisabled={isDisabled}
          >
            <View style={styles.content}>
              <Text
                variant="input"
                color={valueText ? 'text' : 'textSecondary'}
                style={styles.value}
              >
                {valueText ?? placeholder}
              </Text>
              <Icon name="chevron-down" size={20} color="textSecondary" />
            </View>
          </InputFrame>
        )}
      </Pressable>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  value: { flex: 1 },
});
