import { closedRangeSchema } from '@skaftin/domain/callables/settings';
import { FormDateTimeField } from '@/src/components/settings/FormDateTimeField';
import { formatDateRange } from '@/src/components/settings/settingsLabels';
import { FormField } from '@/src/components/ui/FormField';
import { useCampusDateTime } from '@/src/hooks/campus/useCampusDateTime';
import { useCallableMutation } from '@/src/hooks/data/useCallableMutation';
import type { StackScreenProps } from '../../navigation/stack';
import { SettingsForm } from './settings-form';

export function EditClosedRangeScreen({ route }: StackScreenProps<'EditClosedRange'>) {
  const { range } = route.params;
  const today = useCampusDateTime().date;
  const saveRange = useCallableMutation('updateSettings');
  const deleteRange = useCallableMutation('updateSettings');

  return (
    <SettingsForm
      title={range ? 'Edit closed dates' : 'New closed dates'}
      description="Nobody is admitted or gets a lunch voucher on these days. Students can still spend what's in their wallets."
      initialValues={range ?? { name: '', startDate: '', endDate: '' }}
      schema={closedRangeSchema}
      saveStatus={saveRange}
      onSave={(addedClosedRange) =>
        saveRange.run(
          range ? { addedClosedRange, removedClosedRange: range } : { addedClosedRange },
        )
      }
      deletion={
        range && {
          name: range.name,
          buttonLabel: 'Delete closed dates',
          consequence: `Meals and lunch vouchers will run as usual: ${formatDateRange(range)}.`,
          status: deleteRange,
          onConfirm: () => deleteRange.run({ removedClosedRange: range }),
        }
      }
    >
      {({ values }) => (
        <>
          <FormField
            name="name"
            label="Name"
            icon="pricetag-outline"
            placeholder="Winter recess"
            hint="Students see this name."
            autoComplete="off"
            returnKeyType="done"
          />
          <FormDateTimeField mode="date" name="startDate" label="First day" minDate={today} />
          <FormDateTimeField
            mode="date"
            name="endDate"
            label="Last day"
            minDate={values.startDate || today}
          />
        </>
      )}
    </SettingsForm>
  );
}
