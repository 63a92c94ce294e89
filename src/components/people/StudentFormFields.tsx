import { useFormikContext } from 'formik';
import { Keyboard } from 'react-native';
import type { GetFieldProps } from '@/src/hooks/forms/useFormFields';
import type { StudentFormValues } from '@/src/hooks/people/useStudentForm';
import { EmailField } from '../forms/EmailField';
import { FormField } from '../ui/FormField';
import { SelectField } from '../ui/SelectField';
import type { SelectOption } from '../ui/SelectSheet';

interface StudentFormFieldsProps {
  isNew: boolean;
  getFieldProps: GetFieldProps;
  residenceOptions: SelectOption[];
  diningPlanOptions: SelectOption[];
}

export function StudentFormFields({
  isNew,
  getFieldProps,
  residenceOptions,
  diningPlanOptions,
}: StudentFormFieldsProps) {
  const { values, touched, errors, setFieldValue } = useFormikContext<StudentFormValues>();

  function getSelectProps(name: 'residenceId' | 'diningPlanId') {
    return {
      value: values[name],
      errorMessage: touched[name] ? errors[name] : null,
      emptyMessage: 'There are none yet. Add one in Settings.',
      onChange: (value: string) => void setFieldValue(name, value),
    };
  }

  return (
    <>
      <FormField
        {...getFieldProps('studentNumber')}
        label="Student number"
        icon="card-outline"
        isDisabled={!isNew}
        hint={isNew ? undefined : "A student number can't be changed."}
        autoCapitalize="characters"
        autoComplete="off"
      />
      <FormField
        {...getFieldProps('fullName')}
        label="Full name"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
      />
      {/* Pickers follow, so Return only closes the keyboard. */}
      <EmailField
        {...getFieldProps('email')}
        hint="The address they register with."
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={Keyboard.dismiss}
      />
      <SelectField
        {...getSelectProps('residenceId')}
        label="Residence"
        icon="business-outline"
        options={residenceOptions}
      />
      <SelectField
        {...getSelectProps('diningPlanId')}
        label="Dining plan"
        icon="restaurant-outline"
        options={diningPlanOptions}
      />
      {isNew && (
        <FormField
          {...getFieldProps('cardCode')}
          label="Card code (optional)"
          icon="barcode-outline"
          autoCapitalize="characters"
          autoComplete="off"
        />
      )}
    </>
  );
}
