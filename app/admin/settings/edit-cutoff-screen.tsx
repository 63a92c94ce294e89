import { object } from 'yup';
import { campusTimeSchema } from '@skaftin/domain/fieldSchemas';
import { FormDateTimeField } from '@/src/components/settings/FormDateTimeField';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { ListRow } from '@/src/components/ui/ListRow';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCallableMutation } from '@/src/hooks/data/useCallableMutation';
import { SettingsForm } from './settings-form';

const formSchema = object({ cutoffTime: campusTimeSchema });

export function EditCutoffScreen() {
  const { cutoffTime } = useCampus().settings;
  const updateSettings = useCallableMutation('updateSettings');

  return (
    <SettingsForm
      title="Cut-off"
      description="A new cut-off applies straight away, to today's lunch vouchers too."
      initialValues={{ cutoffTime }}
      schema={formSchema}
      saveStatus={updateSettings}
      onSave={(values) => updateSettings.run(values)}
    >
      {() => (
        <>
          <FormDateTimeField
            mode="time"
            name="cutoffTime"
            label="Cut-off time"
            hint="24-hour campus time"
          />
          <ListGroup>
            <ListRow
              icon="lock-open-outline"
              tone="success"
              title="Before the cut-off"
              caption="Students can request a voucher, and an unspent one can be cancelled"
            />
            <ListRow
              icon="lock-closed-outline"
              tone="neutral"
              title="From the cut-off"
              caption="Only scanners can issue a voucher, and nobody can cancel one"
            />
          </ListGroup>
        </>
      )}
    </SettingsForm>
  );
}
