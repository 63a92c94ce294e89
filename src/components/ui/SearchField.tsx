import { useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/src/hooks/useTheme';

import { IconButton } from './IconButton';
import { inputStyle, InputFrame } from './InputFrame';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'maxLength' | 'onSubmitEditing'
> {
  /** The accessibility label, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText, ...inputProps }: SearchFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame icon="search-outline" isFocused={isFocused}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textPlaceholder}
        cursorColor={colors.accent}
        style={[inputStyle, { color: colors.text }]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </InputFrame>
  );
}
