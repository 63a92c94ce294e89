import { diningPlanSchema } from '@skaftin/domain/callables/settings';
import { MEALS } from '@skaftin/domain/campus';
import { DiningPlanFields } from '@/src/components/settings/DiningPlanFields';
import { UniqueNameField } from '@/src/components/settings/UniqueNameField';
import { useCallableMutation } from '@/src/hooks/data/useCallableMutation';
import type { StackScreenProps } from '../../navigation/stack';
import { SettingsForm } from './settings-form';

const NEW_PLAN = { name: '', meals: [...MEALS], lunchVoucherEligible: true, isWeekdayOnly: false };

export function EditDiningPlanScreen({ route }: StackScreenProps<'EditDiningPlan'>) {
  const { plan } = route.params;
  const savePlan = useCallableMutation('saveDiningPlan');
  const deletePlan = useCallableMutation('deleteDiningPlan');

  return (
    <SettingsForm
      title={plan ? 'Edit dining plan' : 'New dining plan'}
      description={
        plan
          ? 'Changes apply straight away to every student on this plan.'
          : 'Students join a plan when you import the roster or edit them in People.'
      }
      initialValues={plan ?? NEW_PLAN}
      schema={diningPlanSchema}
      saveStatus={savePlan}
      onSave={(values) => savePlan.run({ ...values, id: plan?.id ?? null })}
      deletion={
        plan && {
          name: plan.name,
          buttonLabel: 'Delete dining plan',
          consequence: "Roster rows that name this plan won't import any more.",
          status: deletePlan,
          onConfirm: () => deletePlan.run({ id: plan.id }),
        }
      }
    >
      {() => (
        <>
          <UniqueNameField
            icon="restaurant-outline"
            placeholder="Full board"
            saveStatus={savePlan}
          />
          <DiningPlanFields />
        </>
      )}
    </SettingsForm>
  );
}
