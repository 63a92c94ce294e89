import { FormikProvider, useFormik } from 'formik';
import { registrationFormSchema } from '@skaftin/domain/accountForms';
import { MIN_PASSWORD_LENGTH } from '@skaftin/domain/callables/accounts';
import {
  AccountDetailsFields,
  DETAIL_FIELD_NAMES,
  getInitialDetails,
} from '@/src/components/accounts/AccountDetailsFields';
import { LinkPrompt } from '@/src/components/accounts/LinkPrompt';
import { EmailField } from '@/src/components/forms/EmailField';
import { SubmitButton } from '@/src/components/forms/SubmitButton';
import { DiscardSheet } from '@/src/components/ui/DiscardSheet';
import { FormField } from '@/src/components/ui/FormField';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenTitle } from '@/src/components/ui/ScreenTitle';
import { useWindowLayout } from '@/src/components/ui/useWindowLayout';
import { useRegistration } from '@/src/hooks/accounts/useRegistration';
import { useRegistrationDraft } from '@/src/hooks/accounts/useRegistrationDraft';
import { useFormFields } from '@/src/hooks/forms/useFormFields';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import type { AuthScreenProps } from './auth-stack';

const SUBTITLES = {
  student: 'Meals and lunch vouchers, on your phone.',
  scanner: 'Scan students in at the dining hall.',
  merchant: 'Take voucher payments at your shop.',
};

// Firebase Auth limits sign-ups per IP address, which everyone on campus Wi-Fi shares.
const SIGN_UP_QUOTA_MESSAGE =
  'Too many people are registering on this network. Use mobile data, or try again later.';

export function RegisterScreen({ navigation }: AuthScreenProps<'Register'>) {
  const draft = useRegistrationDraft();
  const registration = useRegistration();
  const { isShort } = useWindowLayout();
  const form = useFormik({
    initialValues: { ...getInitialDetails(draft), email: '', password: '' },
    validationSchema: registrationFormSchema,
    onSubmit: (values) => registration.run(registrationFormSchema.cast(values)),
  });
  const { role, ...textValues } = form.values;
  const fieldNames = [...DETAIL_FIELD_NAMES[role], 'email', 'password'];
  const { getFieldProps, formErrorMessage } = useFormFields(form, fieldNames, registration);
  const discardGuard = useDiscardGuard(form.dirty && Object.values(textValues).some(Boolean));
  const isQuotaExceeded = registration.refusal?.code === 'too_many_requests';

  // On a short window the link scrolls with the form, to leave room above the keyboard.
  const signInPrompt = (
    <LinkPrompt
      question="Already registered?"
      label="Sign in"
      onPress={() => navigation.navigate('SignIn')}
    />
  );

  return (
    <Screen
      header={<NavigationHeader onBack={navigation.goBack} />}
      footer={
        <>
          <SubmitButton
            label="Create account"
            isLoading={registration.isRunning}
            errorMessage={isQuotaExceeded ? SIGN_UP_QUOTA_MESSAGE : formErrorMessage}
            onPress={form.submitForm}
          />
          {!isShort && signInPrompt}
        </>
      }
    >
      <ScreenTitle title="Create your account" subtitle={isShort ? undefined : SUBTITLES[role]} />
      <FormikProvider value={form}>
        <AccountDetailsFields getFieldProps={getFieldProps} />
        <EmailField
          {...getFieldProps('email')}
          label={role === 'student' ? 'University email' : 'Email'}
          textContentType="username"
        />
        <FormField
          {...getFieldProps('password')}
          label="Password"
          icon="lock-closed-outline"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          isPassword
          autoComplete="new-password"
        />
      </FormikProvider>
      {isShort && signInPrompt}
      <DiscardSheet {...discardGuard} />
    </Screen>
  );
}
