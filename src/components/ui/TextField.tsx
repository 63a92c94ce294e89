import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/src/hooks/useTheme';

import { FieldLayout } from './FieldLayout';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { inputStyle, InputFrame } from './InputFrame';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'secureTextEntry' | 'editable'
> {
  label: string;
  icon?: IconName;
  errorMessage?: string | null;
  hint?: string;
  /** Masks the text and adds a reveal button. */
  isPassword?: boolean;
  isDisabled?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  errorMessage,
  hint,
  isPassword = false,
  isDisabled = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const handleFocus: TextInputProps['onFocus'] = (event) => {
    setIsFocused(true);
    onFocus?.(event);
  };
  const handleBlur: TextInputProps['onBlur'] = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <FieldLayout label={label} errorMessage={errorMessage} hint={hint}>
      <InputFrame
        icon={icon}
        isFocused={isFocused}
        isInvalid={Boolean(errorMessage)}
        isDisabled={isDisabled}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          editable={!isDisabled}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={false}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textPlaceholder}
          cursorColor={colors.accent}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[inputStyle, { color: colors.text }]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            color="accent"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </InputFrame>
    </FieldLayout>
  );
}
