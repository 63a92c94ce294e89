import { FormikProvider, useFormik } from 'formik';
import { accountDetailsSchema } from '@skaftin/domain/callables/accounts';
import {
  AccountDetailsFields,
  getInitialDetails,
} from '@/src/components/accounts/AccountDetailsFields';
import { FormActions } from '@/src/components/accounts/FormActions';
import { ListSkeleton } from '@/src/components/ui/ListSkeleton';
import { ResultView } from '@/src/components/ui/ResultView';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenTitle } from '@/src/components/ui/ScreenTitle';
import { useFinishRegistration } from '@/src/hooks/accounts/useFinishRegistration';
import { RestartPrompt } from './restart-prompt';
import { SignOutHeader } from './sign-out-header';

export function FinishRegistrationScreen() {
  const { draft, email, isSubmittingDraft, registration } = useFinishRegistration();
  const form = useFormik({
    initialValues: getInitialDetails(draft),
    validationSchema: accountDetailsSchema,
    onSubmit: (values) => registration.run(accountDetailsSchema.cast(values)),
  });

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
        <FormActions
          submitLabel="Finish"
          isLoading={registration.isRunning}
          errorMessage={registration.errorMessage}
          onSubmit={form.submitForm}
        />
      }
    >
      <ScreenTitle
        title="Finish your account"
        subtitle={`We still need these details for ${email ?? 'your account'}.`}
      />
      <FormikProvider value={form}>
        <AccountDetailsFields returnKeyType="go" onSubmitEditing={form.submitForm} />
      </FormikProvider>
      <RestartPrompt question="Wrong email?" />
    </Screen>
  );
}
