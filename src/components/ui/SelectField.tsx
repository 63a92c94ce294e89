import { useState } from 'react';
import { View } from 'react-native';

import { PickerField, type PickerFieldProps } from './PickerField';
import { SelectSheet, type SelectOption } from './SelectSheet';

interface SelectFieldProps<Value extends string> extends Omit<
  PickerFieldProps,
  'valueText' | 'onPress'
> {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  emptyMessage?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  emptyMessage,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <View>
      <PickerField
        {...fieldProps}
        valueText={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        emptyMessage={emptyMessage}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
