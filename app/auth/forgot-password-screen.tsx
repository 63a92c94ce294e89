import { FormikProvider, useFormik } from 'formik';
import { object } from 'yup';
import { emailSchema } from '@skaftin/domain/fieldSchemas';
import { EmailField } from '@/src/components/forms/EmailField';
import { SubmitButton } from '@/src/components/forms/SubmitButton';
import { Button } from '@/src/components/ui/Button';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { ResultView } from '@/src/components/ui/ResultView';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenTitle } from '@/src/components/ui/ScreenTitle';
import { usePasswordReset } from '@/src/hooks/accounts/usePasswordReset';
import type { AuthScreenProps } from './auth-stack';

const formSchema = object({ email: emailSchema });

export function ForgotPasswordScreen({ navigation, route }: AuthScreenProps<'ForgotPassword'>) {
  const reset = usePasswordReset();
  const form = useFormik({
    initialValues: { email: route.params.email },
    validationSchema: formSchema,
    onSubmit: (values) => reset.run(formSchema.cast(values).email),
  });
  const header = <NavigationHeader onBack={navigation.goBack} />;

  if (reset.recipientEmail) {
    return (
      <Screen
        header={header}
        footer={<Button label="Back to sign in" onPress={navigation.goBack} />}
      >
        <ResultView
          status="success"
          icon="mail-outline"
          title="Check your email"
          message={`If ${reset.recipientEmail} has an account, we've sent it a link to choose a new password.`}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <SubmitButton
          label="Send reset link"
          isLoading={reset.isRunning}
          errorMessage={reset.errorMessage}
          onPress={form.submitForm}
        />
      }
    >
      <ScreenTitle
        title="Reset your password"
        subtitle="Enter the email you registered with and we'll send you a link."
      />
      <FormikProvider value={form}>
        <EmailField
          autoFocus
          returnKeyType="send"
          onChangeText={reset.clearError}
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
    </Screen>
  );
}
