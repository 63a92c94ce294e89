import { Formik } from 'formik';
import { object } from 'yup';
import { studentNumberSchema } from '@skaftin/domain/fieldSchemas';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';

const formSchema = object({ studentNumber: studentNumberSchema });

interface StudentNumberSheetProps {
  isVisible: boolean;
  submitLabel: string;
  isLoading: boolean;
  /** The server's answer to the last submitted number. */
  errorMessage: string | null;
  onEdit: () => void;
  onSubmit: (studentNumber: string) => void;
  onClose: () => void;
}

/** Typed entry, for a student card that is missing or will not scan. */
export function StudentNumberSheet({
  isVisible,
  submitLabel,
  isLoading,
  errorMessage,
  onEdit,
  onSubmit,
  onClose,
}: StudentNumberSheetProps) {
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Type the student number"
      isDismissible={!isLoading}
      onClose={onClose}
    >
      <Formik
        initialValues={{ studentNumber: '' }}
        validationSchema={formSchema}
        onSubmit={async (values) => onSubmit(formSchema.cast(values).studentNumber)}
      >
        {({ submitForm }) => (
          <>
            <FormField
              name="studentNumber"
              label="Student number"
              icon="card-outline"
              autoFocus
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="go"
              errorMessage={errorMessage}
              onChangeText={onEdit}
              onSubmitEditing={submitForm}
            />
            <Button label={submitLabel} isLoading={isLoading} onPress={submitForm} />
          </>
        )}
      </Formik>
    </BottomSheet>
  );
}
