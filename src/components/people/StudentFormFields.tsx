import { useFormikContext } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import type { StudentFormValues } from '@/src/hooks/people/useStudentForm';
import { FormField } from '../ui/FormField';
import { SelectField } from '../ui/SelectField';
import type { SelectOption } from '../ui/SelectSheet';

interface StudentFormFieldsProps {
  isNew: boolean;
  residenceOptions: SelectOption[];
  diningPlanOptions: SelectOption[];
}

export function StudentFormFields({
  isNew,
  residenceOptions,
  diningPlanOptions,
}: StudentFormFieldsProps) {
  const { values, touched, errors, setFieldValue } = useFormikContext<StudentFormValues>();
  const nameInput = useRef<TextInput>(null);
  const emailInput = useRef<TextInput>(null);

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
        name="studentNumber"
        label="Student number"
        icon="card-outline"
        isDisabled={!isNew}
        hint={isNew ? undefined : "A student number can't be changed."}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => nameInput.current?.focus()}
      />
      <FormField
        ref={nameInput}
        name="fullName"
        label="Full name"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailInput.current?.focus()}
      />
      <FormField
        ref={emailInput}
        name="email"
        label="Email"
        icon="mail-outline"
        hint="The address they register with."
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="done"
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
          name="cardCode"
          label="Card code (optional)"
          icon="barcode-outline"
          autoCapitalize="characters"
          autoComplete="off"
          returnKeyType="done"
        />
      )}
    </>
  );
}
