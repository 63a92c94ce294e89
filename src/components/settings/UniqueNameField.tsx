import type { RefusalError } from '@skaftin/domain/refusals';
import { FormField } from '../ui/FormField';
import type { IconName } from '../ui/Icon';

interface UniqueNameFieldProps {
  icon: IconName;
  placeholder: string;
  saveStatus: { refusal: RefusalError | null; errorMessage: string | null; clearError: () => void };
}

export function UniqueNameField({ icon, placeholder, saveStatus }: UniqueNameFieldProps) {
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
    />
  );
}
