import { useState, type ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider, type FormikProps, type FormikValues } from 'formik';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';
import { DiscardSheet } from '@/src/components/ui/DiscardSheet';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import type { ActionResult, useAsyncAction } from '@/src/hooks/data/useAsyncAction';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { useSettingsForm, type SettingsFormOptions } from '@/src/hooks/settings/useSettingsForm';

type ActionStatus = Omit<ReturnType<typeof useAsyncAction>, 'run'>;

interface Deletion {
  name: string;
  buttonLabel: string;
  consequence: string;
  status: ActionStatus;
  onConfirm: () => Promise<ActionResult<unknown>>;
}

interface SettingsFormProps<Values> extends SettingsFormOptions<Values> {
  title: string;
  description: string;
  saveStatus: ActionStatus;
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
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { form, discardGuard, isClosing, closeOnSuccess } = useSettingsForm<Values>(formOptions);

  // `UniqueNameField` shows `duplicate_name` beside the field.
  const errorMessage =
    saveStatus.refusal?.code === 'duplicate_name' ? null : saveStatus.errorMessage;

  function handleDeletePress() {
    deletion?.status.clearError();
    setIsConfirmingDeletion(true);
  }

  return (
    <Screen
      header={<NavigationHeader title={title} onBack={navigation.goBack} />}
      footer={
        <>
          {errorMessage && <Banner tone="error" message={errorMessage} />}
          <Button
            label="Save"
            isLoading={saveStatus.isRunning || isClosing}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {!isOnline && <OfflineBanner />}
      <Text color="textSecondary">{description}</Text>
      <FormikProvider value={form}>{children(form)}</FormikProvider>
      {deletion && (
        <>
          <Button
            label={deletion.buttonLabel}
            icon="trash-outline"
            variant="destructiveSecondary"
            isDisabled={saveStatus.isRunning}
            onPress={handleDeletePress}
          />
          <ConfirmationSheet
            isVisible={isConfirmingDeletion && !isClosing}
            icon="trash-outline"
            title={`Delete ${deletion.name}?`}
            message={deletion.consequence}
            confirmLabel="Delete"
            isDestructive
            isLoading={deletion.status.isRunning}
            errorMessage={deletion.status.errorMessage}
            onConfirm={() => closeOnSuccess(deletion.onConfirm())}
            onCancel={() => setIsConfirmingDeletion(false)}
          />
        </>
      )}
      <DiscardSheet {...discardGuard} />
    </Screen>
  );
}
