import { residenceSchema } from '@skaftin/domain/callables/settings';
import { UniqueNameField } from '@/src/components/settings/UniqueNameField';
import { useCallableMutation } from '@/src/hooks/data/useCallableMutation';
import type { StackScreenProps } from '../../navigation/stack';
import { SettingsForm } from './settings-form';

export function EditResidenceScreen({ route }: StackScreenProps<'EditResidence'>) {
  const { residence } = route.params;
  const saveResidence = useCallableMutation('saveResidence');
  const deleteResidence = useCallableMutation('deleteResidence');

  return (
    <SettingsForm
      title={residence ? 'Edit residence' : 'New residence'}
      description="Scanners choose their dining hall by this name, and reports count meals under it."
      initialValues={{ name: residence?.name ?? '' }}
      schema={residenceSchema}
      saveStatus={saveResidence}
      onSave={(values) => saveResidence.run({ ...values, id: residence?.id ?? null })}
      deletion={
        residence && {
          name: residence.name,
          buttonLabel: 'Delete residence',
          consequence:
            "Scanners won't be able to choose its dining hall. Its past meals stay in your reports.",
          status: deleteResidence,
          onConfirm: () => deleteResidence.run({ id: residence.id }),
        }
      }
    >
      {() => (
        <UniqueNameField
          icon="business-outline"
          placeholder="Protea House"
          saveStatus={saveResidence}
        />
      )}
    </SettingsForm>
  );
}
