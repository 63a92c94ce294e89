import { useFormikContext } from 'formik';
import type { Submission } from '@/src/hooks/forms/useFormFields';
import { FormField } from '../ui/FormField';
import type { IconName } from '../ui/Icon';

interface UniqueNameFieldProps {
  icon: IconName;
  placeholder: string;
  saveStatus: Submission;
}

export function UniqueNameField({ icon, placeholder, saveStatus }: UniqueNameFieldProps) {
  const { submitForm } = useFormikContext();
  return (
    <FormField
      name="name"
      label="Name"
      icon={icon}
      placeholder={placeholder}
      hint="Use the same name as in your roster file."
      autoComplete="off"
      returnKeyType="done"
      errorMessage={saveStatus.refusal?.code === 'duplicate_name' ? saveStatus.errorMessage : null}
      onChangeText={saveStatus.clearError}
      onSubmitEditing={submitForm}
    />
  );
}
