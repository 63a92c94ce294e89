import { FormikProvider, useFormik } from 'formik';
import { accountDetailsSchema } from '@skaftin/domain/callables/accounts';
import {
  AccountDetailsFields,
  DETAIL_FIELD_NAMES,
  getInitialDetails,
} from '@/src/components/accounts/AccountDetailsFields';
import { SubmitButton } from '@/src/components/forms/SubmitButton';
import { ListSkeleton } from '@/src/components/ui/ListSkeleton';
import { ResultView } from '@/src/components/ui/ResultView';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenTitle } from '@/src/components/ui/ScreenTitle';
import { useFinishRegistration } from '@/src/hooks/accounts/useFinishRegistration';
import { useFormFields } from '@/src/hooks/forms/useFormFields';
import { RestartPrompt } from './restart-prompt';
import { SignOutHeader } from './sign-out-header';

export function FinishRegistrationScreen() {
  const { draft, email, isSubmittingDraft, registration } = useFinishRegistration();
  const form = useFormik({
    initialValues: getInitialDetails(draft),
    validationSchema: accountDetailsSchema,
    onSubmit: (values) => registration.run(accountDetailsSchema.cast(values)),
  });
  const fieldNames = DETAIL_FIELD_NAMES[form.values.role];
  const { getFieldProps, formErrorMessage } = useFormFields(form, fieldNames, registration);

  if (isSubmittingDraft) {
    return (
      <Screen header={<SignOutHeader />}>
        <ResultView
          status="pending"
          icon="person-add-outline"
          title="Creating your account"
          message="This only takes a moment."
        >
          <ListSkeleton rowCount={1} />
        </ResultView>
      </Screen>
    );
  }

  return (
    <Screen
      header={<SignOutHeader />}
      footer={
        <SubmitButton
          label="Finish"
          isLoading={registration.isRunning}
          errorMessage={formErrorMessage}
          onPress={form.submitForm}
        />
      }
    >
      <ScreenTitle
        title="Finish your account"
        subtitle={`We still need these details for ${email ?? 'your account'}.`}
      />
      <FormikProvider value={form}>
        <AccountDetailsFields getFieldProps={getFieldProps} />
      </FormikProvider>
      <RestartPrompt question="Wrong email?" />
    </Screen>
  );
}
