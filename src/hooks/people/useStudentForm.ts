import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { object, string } from 'yup';
import { studentFieldSchemas } from '@skaftin/domain/callables/people';
import { RefusalError } from '@skaftin/domain/refusals';
import type { StudentFields } from '@skaftin/domain/roster';
import { getErrorMessage } from '@/src/messages/errorMessages';
import { useCallableMutation } from '../data/useCallableMutation';

/** The form's value for a `diningPlanId` of `null`. No id contains an underscore. */
export const NO_DINING_PLAN = 'no_plan';

export type StudentFormValues = Record<keyof StudentFields, string>;

const formSchema = object({
  ...studentFieldSchemas,
  residenceId: string().required('Choose a residence.'),
  diningPlanId: string().required('Choose a dining plan.'),
  cardCode: studentFieldSchemas.cardCode.default(null),
});

/** Edits `student`, or adds one when it is `undefined`. */
export function useStudentForm(student: StudentFields | undefined) {
  const saving = useCallableMutation('saveStudent');
  const [savedStudentNumber, setSavedStudentNumber] = useState<string | null>(null);
  const refusedField = useRef<{ name: string; value: unknown; message: string } | null>(null);

  const form = useFormik<StudentFormValues>({
    initialValues: getInitialValues(student),
    validationSchema: formSchema,
    // Keeps the server's refusal beside its field until that field changes.
    validate(values: Record<string, string>) {
      const field = refusedField.current;
      return field && values[field.name] === field.value ? { [field.name]: field.message } : {};
    },
    async onSubmit(values: Record<string, string>, { validateForm }) {
      const fields = formSchema.cast(values);
      const diningPlanId = fields.diningPlanId === NO_DINING_PLAN ? null : fields.diningPlanId;
      const result = await saving.run({ ...fields, diningPlanId, isNew: student === undefined });
      if (result.isSuccess) {
        setSavedStudentNumber(fields.studentNumber);
      } else if (result.error instanceof RefusalError && result.error.details.field) {
        const name = result.error.details.field;
        refusedField.current = {
          name,
          value: values[name],
          message: getErrorMessage(result.error),
        };
        await validateForm();
      }
    },
  });

  return {
    form,
    savedStudentNumber,
    isSaving: saving.isRunning,
    errorMessage: saving.refusal?.details.field ? null : saving.errorMessage,
  };
}

function getInitialValues(student: StudentFields | undefined): StudentFormValues {
  return {
    studentNumber: student?.studentNumber ?? '',
    fullName: student?.fullName ?? '',
    email: student?.email ?? '',
    residenceId: student?.residenceId ?? '',
    diningPlanId: student ? (student.diningPlanId ?? NO_DINING_PLAN) : '',
    cardCode: '',
  };
}
