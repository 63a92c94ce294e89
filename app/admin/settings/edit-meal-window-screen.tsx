import { MEAL_LABELS } from '@/src/components/meals/mealLabels';
import { createMealWindowFormSchema } from '@/src/components/settings/mealWindowFormSchema';
import { TimeRangeFields } from '@/src/components/settings/TimeRangeFields';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCallableMutation } from '@/src/hooks/data/useCallableMutation';
import type { StackScreenProps } from '../../navigation/stack';
import { SettingsForm } from './settings-form';

export function EditMealWindowScreen({ route }: StackScreenProps<'EditMealWindow'>) {
  const { window } = route.params;
  const { mealWindows } = useCampus();
  const updateSettings = useCallableMutation('updateSettings');

  return (
    <SettingsForm
      title={`${MEAL_LABELS[window.meal]} times`}
      description={`Every dining hall admits students to ${window.meal} between these times. Use 24-hour campus time.`}
      initialValues={window}
      schema={createMealWindowFormSchema(mealWindows)}
      saveStatus={updateSettings}
      onSave={(mealWindow) => updateSettings.run({ mealWindow })}
    >
      {({ values: { start, end, weekend }, setFieldValue }) => (
        <>
          <TimeRangeFields
            start={{ name: 'start', label: 'Start' }}
            end={{ name: 'end', label: 'End' }}
          />
          <ListGroup>
            <SwitchRow
              title="Different weekend times"
              caption="For Saturdays and Sundays"
              value={weekend !== null}
              onChange={(isEnabled) =>
                setFieldValue('weekend', isEnabled ? (window.weekend ?? { start, end }) : null)
              }
            />
          </ListGroup>
          {weekend && (
            <TimeRangeFields
              start={{ name: 'weekend.start', label: 'Weekend start' }}
              end={{ name: 'weekend.end', label: 'Weekend end' }}
            />
          )}
        </>
      )}
    </SettingsForm>
  );
}
