import { useField } from 'formik';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps extends Omit<TextFieldProps, 'value' | 'onBlur'> {
  /** The key of a string value in the enclosing Formik form. */
  name: string;
}

/** Shows the form's error once the field is touched. An `errorMessage` prop takes precedence. */
export function FormField({ name, errorMessage, onChangeText, ...fieldProps }: FormFieldProps) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(name);

  const handleChangeText = (text: string) => {
    void setValue(text);
    onChangeText?.(text);
  };

  return (
    <TextField
      {...fieldProps}
      value={value}
      errorMessage={errorMessage ?? (touched ? error : null)}
      onChangeText={handleChangeText}
      onBlur={() => void setTouched(true)}
    />
  );
}
