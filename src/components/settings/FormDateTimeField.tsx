import type { ComponentProps } from 'react';
import { useField } from 'formik';
import { DateTimeField } from '../ui/DateTimeField';

interface FormDateTimeFieldProps extends Pick<
  ComponentProps<typeof DateTimeField>,
  'mode' | 'label' | 'hint' | 'minDate'
> {
  /** The path of a string value in the enclosing Formik form. */
  name: string;
}

export function FormDateTimeField({ name, ...fieldProps }: FormDateTimeFieldProps) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(name);
  return (
    <DateTimeField
      {...fieldProps}
      value={value}
      errorMessage={touched ? error : null}
      onChange={setValue}
      onBlur={() => setTouched(true)}
    />
  );
}
