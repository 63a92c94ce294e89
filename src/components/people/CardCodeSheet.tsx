import { FormikProvider, useFormik } from 'formik';
import { object } from 'yup';
import { cardCodeSchema } from '@skaftin/domain/callables/people';
import type { StudentFields } from '@skaftin/domain/roster';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Text } from '../ui/Text';

const formSchema = object({ cardCode: cardCodeSchema.required('Enter the card code.') });

interface CardCodeSheetProps {
  student: StudentFields;
  /** The scanned text, `''` for typed entry, or `null` to hide the sheet. */
  initialText: string | null;
  submitLabel: string;
  isLoading: boolean;
  errorMessage: string | null;
  onChangeText: () => void;
  onSubmit: (cardCode: string) => Promise<void>;
  onClose: () => void;
}

export function CardCodeSheet({
  student,
  initialText,
  submitLabel,
  isLoading,
  errorMessage,
  onChangeText,
  onSubmit,
  onClose,
}: CardCodeSheetProps) {
  const form = useFormik({
    initialValues: { cardCode: initialText ?? '' },
    enableReinitialize: true,
    validationSchema: formSchema,
    onSubmit: (values) => onSubmit(formSchema.cast(values).cardCode),
  });

  return (
    <BottomSheet
      isVisible={initialText !== null}
      title="New student card"
      isDismissible={!isLoading}
      footer={<Button label={submitLabel} isLoading={isLoading} onPress={form.submitForm} />}
      onClose={onClose}
    >
      <Text color="textSecondary">
        For {student.fullName}.
        {student.cardCode !== null && ` Their old card, ${student.cardCode}, will stop working.`}
      </Text>
      <FormikProvider value={form}>
        <FormField
          name="cardCode"
          label="Card code"
          icon="barcode-outline"
          hint="The code printed under the barcode."
          autoFocus={initialText === ''}
          autoCapitalize="characters"
          autoComplete="off"
          returnKeyType="done"
          errorMessage={errorMessage}
          onChangeText={onChangeText}
        />
      </FormikProvider>
    </BottomSheet>
  );
}
