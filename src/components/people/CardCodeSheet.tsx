import { Formik } from 'formik';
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

export function CardCodeSheet(props: CardCodeSheetProps) {
  const { student, initialText, isLoading } = props;
  return (
    <BottomSheet
      isVisible={initialText !== null}
      title="New student card"
      isDismissible={!isLoading}
      onClose={props.onClose}
    >
      <Text color="textSecondary">
        For {student.fullName}.
        {student.cardCode !== null && ` Their old card, ${student.cardCode}, will stop working.`}
      </Text>
      <Formik
        initialValues={{ cardCode: initialText ?? '' }}
        enableReinitialize
        validationSchema={formSchema}
        onSubmit={(values) => props.onSubmit(formSchema.cast(values).cardCode)}
      >
        {({ submitForm }) => (
          <>
            <FormField
              name="cardCode"
              label="Card code"
              icon="barcode-outline"
              hint="The code printed under the barcode."
              autoFocus={initialText === ''}
              autoCapitalize="characters"
              autoComplete="off"
              returnKeyType="done"
              errorMessage={props.errorMessage}
              onChangeText={props.onChangeText}
            />
            <Button label={props.submitLabel} isLoading={isLoading} onPress={submitForm} />
          </>
        )}
      </Formik>
    </BottomSheet>
  );
}
