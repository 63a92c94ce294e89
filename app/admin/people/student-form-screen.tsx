import { FormikProvider } from 'formik';
import { useEffect } from 'react';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { SubmitButton } from '@/src/components/forms/SubmitButton';
import { StudentFormFields } from '@/src/components/people/StudentFormFields';
import { DiscardSheet } from '@/src/components/ui/DiscardSheet';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import type { SelectOption } from '@/src/components/ui/SelectSheet';
import { useDiningPlans, useResidences } from '@/src/hooks/campus/useCampusLists';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { NO_DINING_PLAN, useStudentForm } from '@/src/hooks/people/useStudentForm';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import type { StackScreenProps } from '../../navigation/stack';

const NO_PLAN_OPTION = { value: NO_DINING_PLAN, label: 'No dining plan' };

export function StudentFormScreen({ navigation, route }: StackScreenProps<'StudentForm'>) {
  const student = route.params?.student;
  const isNew = student === undefined;
  const { form, savedStudentNumber, isSaving, getFieldProps, formErrorMessage } =
    useStudentForm(student);
  const residenceQuery = useResidences();
  const diningPlanQuery = useDiningPlans();
  const isOnline = useIsOnline();
  const discardGuard = useDiscardGuard(form.dirty && savedStudentNumber === null);

  // Navigates after the render that releases the discard guard.
  useEffect(() => {
    if (savedStudentNumber === null) return;
    if (isNew) navigation.replace('Person', { source: 'rosterRow', id: savedStudentNumber });
    else navigation.goBack();
  }, [savedStudentNumber, isNew, navigation]);

  return (
    <Screen
      header={
        <NavigationHeader
          title={isNew ? 'Add student' : 'Edit student'}
          onBack={navigation.goBack}
        />
      }
      footer={
        <SubmitButton
          label="Save student"
          isLoading={isSaving}
          errorMessage={formErrorMessage}
          onPress={form.submitForm}
        />
      }
    >
      {!isOnline && <OfflineBanner />}
      <QueryState query={residenceQuery}>
        {(residences) => (
          <QueryState query={diningPlanQuery}>
            {(diningPlans) => (
              <FormikProvider value={form}>
                <StudentFormFields
                  isNew={isNew}
                  getFieldProps={getFieldProps}
                  residenceOptions={residences.map(createOption)}
                  diningPlanOptions={[...diningPlans.map(createOption), NO_PLAN_OPTION]}
                />
              </FormikProvider>
            )}
          </QueryState>
        )}
      </QueryState>
      <DiscardSheet {...discardGuard} />
    </Screen>
  );
}

function createOption({ id, name }: { id: string; name: string }): SelectOption {
  return { value: id, label: name };
}
