import type { ComponentProps } from 'react';
import { FormField } from '../ui/FormField';

type EmailFieldProps = Partial<ComponentProps<typeof FormField>>;

export function EmailField(fieldProps: EmailFieldProps) {
  return (
    <FormField
      name="email"
      label="Email"
      icon="mail-outline"
      keyboardType="email-address"
      autoCapitalize="none"
      autoComplete="email"
      {...fieldProps}
    />
  );
}
