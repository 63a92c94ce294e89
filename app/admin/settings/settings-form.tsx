import { type ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider, type FormikProps, type FormikValues } from 'formik';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { SubmitButton } from '@/src/components/forms/SubmitButton';
import { DiscardSheet } from '@/src/components/ui/DiscardSheet';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import type { Submission } from '@/src/hooks/forms/useFormFields';
import { useSettingsForm, type SettingsFormOptions } from '@/src/hooks/settings/useSettingsForm';
import { DeleteButton, type Deletion } from './delete-button';

interface SettingsFormProps<Values> extends SettingsFormOptions<Values> {
  title: string;
  description: string;
  saveStatus: Submission;
  deletion?: Deletion;
  children: (form: FormikProps<Values>) => ReactNode;
}

/** A screen that edits one setting, and goes back once it is saved or deleted. */
export function SettingsForm<Values extends FormikValues>({
  title,
  description,
  saveStatus,
  deletion,
  children,
  ...formOptions
}: SettingsFormProps<Values>) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { form, discardGuard, isClosing, handleResult } = useSettingsForm<Values>(formOptions);

  // `UniqueNameField` shows `duplicate_name` beside the field.
  const errorMessage =
    saveStatus.refusal?.code === 'duplicate_name' ? null : saveStatus.errorMessage;

  return (
    <Screen
      header={<NavigationHeader title={title} onBack={navigation.goBack} />}
      footer={
        <SubmitButton
          label="Save"
          isLoading={saveStatus.isRunning || isClosing}
          errorMessage={errorMessage}
          onPress={form.submitForm}
        />
      }
    >
      {!isOnline && <OfflineBanner />}
      <Text color="textSecondary">{description}</Text>
      <FormikProvider value={form}>{children(form)}</FormikProvider>
      {deletion && (
        <DeleteButton
          deletion={deletion}
          isDisabled={saveStatus.isRunning}
          onResult={handleResult}
        />
      )}
      <DiscardSheet {...discardGuard} />
    </Screen>
  );
}
