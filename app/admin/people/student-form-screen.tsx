import { FormikProvider } from 'formik';
import { useEffect } from 'react';
import { StudentFormFields } from '@/src/components/people/StudentFormFields';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { DiscardSheet } from '@/src/components/ui/DiscardSheet';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import type { SelectOption } from '@/src/components/ui/SelectSheet';
import { useDiningPlans, useResidences } from '@/src/hooks/campus/useCampusLists';
import { NO_DINING_PLAN, useStudentForm } from '@/src/hooks/people/useStudentForm';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import type { StackScreenProps } from '../../navigation/stack';

const NO_PLAN_OPTION = { value: NO_DINING_PLAN, label: 'No dining plan' };

export function StudentFormScreen({ navigation, route }: StackScreenProps<'StudentForm'>) {
  const student = route.params?.student;
  const isNew = student === undefined;
  const { form, savedStudentNumber, isSaving, errorMessage } = useStudentForm(student);
  const residenceQuery = useResidences();
  const diningPlanQuery = useDiningPlans();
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
        <>
          {errorMessage && <Banner tone="error" message={errorMessage} />}
          <Button label="Save student" isLoading={isSaving} onPress={form.submitForm} />
        </>
      }
    >
      <QueryState query={residenceQuery}>
        {(residences) => (
          <QueryState query={diningPlanQuery}>
            {(diningPlans) => (
              <FormikProvider value={form}>
                <StudentFormFields
                  isNew={isNew}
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
