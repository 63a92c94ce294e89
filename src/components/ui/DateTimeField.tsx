import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { Calendar } from './Calendar';
import { formatTimeInput } from './formatTimeInput';
import { PickerField } from './PickerField';
import { TextField } from './TextField';

interface DateTimeFieldProps {
  mode: 'time' | 'date';
  label: string;
  /** `HH:mm` or `yyyy-MM-dd`; empty when unset. */
  value: string;
  /** In `time` mode the value can be incomplete or out of range, so the form validates it. */
  onChange: (value: string) => void;
  /** `time` mode only. */
  onBlur?: () => void;
  /** `date` mode only. The calendar opens on this month while `value` is empty. */
  minDate?: string;
  maxDate?: string;
  errorMessage?: string | null;
  hint?: string;
  isDisabled?: boolean;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  onBlur,
  minDate,
  maxDate,
  ...fieldProps
}: DateTimeFieldProps) {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  if (mode === 'time') {
    return (
      <TextField
        {...fieldProps}
        icon="time-outline"
        placeholder="00:00"
        inputMode="numeric"
        selectTextOnFocus
        value={value}
        onChangeText={(text) => onChange(formatTimeInput(text))}
        onBlur={onBlur}
      />
    );
  }

  const handleDateChange = (date: string) => {
    onChange(date);
    setIsCalendarOpen(false);
  };

  return (
    <View>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        placeholder="Choose a date"
        valueText={value ? format(parseISO(value), 'EEE d MMM yyyy') : undefined}
        onPress={() => setIsCalendarOpen(true)}
      />
      <BottomSheet
        isVisible={isCalendarOpen}
        title={fieldProps.label}
        onClose={() => setIsCalendarOpen(false)}
      >
        <Calendar value={value} minDate={minDate} maxDate={maxDate} onChange={handleDateChange} />
      </BottomSheet>
    </View>
  );
}
