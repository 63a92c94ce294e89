import { FormikProvider, useFormik } from 'formik';
import { object } from 'yup';
import { fullNameSchema } from '@skaftin/domain/fieldSchemas';
import { SubmitButton } from '../forms/SubmitButton';
import { BottomSheet } from '../ui/BottomSheet';
import { FormField } from '../ui/FormField';

const formSchema = object({ displayName: fullNameSchema });

interface DisplayNameSheetProps {
  isVisible: boolean;
  displayName: string;
  isLoading: boolean;
  errorMessage: string | null;
  onSubmit: (displayName: string) => void;
  onClose: () => void;
}

/** The form state lives outside the sheet, so dismissing the sheet keeps what was typed. */
export function DisplayNameSheet({
  isVisible,
  displayName,
  isLoading,
  errorMessage,
  onSubmit,
  onClose,
}: DisplayNameSheetProps) {
  const form = useFormik({
    initialValues: { displayName },
    enableReinitialize: true,
    validationSchema: formSchema,
    onSubmit: async (values) => onSubmit(formSchema.cast(values).displayName),
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Edit your name"
      isDismissible={!isLoading}
      footer={
        <SubmitButton
          label="Save name"
          isLoading={isLoading}
          errorMessage={errorMessage}
          onPress={form.submitForm}
        />
      }
      onClose={onClose}
    >
      <FormikProvider value={form}>
        <FormField
          name="displayName"
          label="Name"
          icon="person-outline"
          hint="Only you see this name."
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
    </BottomSheet>
  );
}
