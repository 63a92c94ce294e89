import { useFormik } from 'formik';
import { useState } from 'react';
import { object, string } from 'yup';
import { studentFieldSchemas } from '@skaftin/domain/callables/people';
import type { StudentFields } from '@skaftin/domain/roster';
import { useCallableMutation } from '../data/useCallableMutation';
import { useFormFields } from '../forms/useFormFields';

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

  const form = useFormik<StudentFormValues>({
    initialValues: getInitialValues(student),
    validationSchema: formSchema,
    async onSubmit(values) {
      const fields = formSchema.cast(values);
      const diningPlanId = fields.diningPlanId === NO_DINING_PLAN ? null : fields.diningPlanId;
      const result = await saving.run({ ...fields, diningPlanId, isNew: student === undefined });
      if (result.isSuccess) setSavedStudentNumber(fields.studentNumber);
    },
  });
  const fieldNames = student
    ? ['fullName', 'email']
    : ['studentNumber', 'fullName', 'email', 'cardCode'];

  return {
    form,
    savedStudentNumber,
    isSaving: saving.isRunning,
    ...useFormFields(form, fieldNames, saving),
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
