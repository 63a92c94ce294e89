import { FormikProvider, useFormik } from 'formik';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { registrationFormSchema } from '@skaftin/domain/accountForms';
import { MIN_PASSWORD_LENGTH } from '@skaftin/domain/callables/accounts';
import type { RefusalCode } from '@skaftin/domain/refusals';
import {
  AccountDetailsFields,
  getInitialDetails,
} from '@/src/components/accounts/AccountDetailsFields';
import { EmailField } from '@/src/components/accounts/EmailField';
import { FormActions } from '@/src/components/accounts/FormActions';
import { LinkPrompt } from '@/src/components/accounts/LinkPrompt';
import { DiscardSheet } from '@/src/components/ui/DiscardSheet';
import { FormField } from '@/src/components/ui/FormField';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenTitle } from '@/src/components/ui/ScreenTitle';
import { useWindowLayout } from '@/src/components/ui/useWindowLayout';
import { useRegistration } from '@/src/hooks/accounts/useRegistration';
import { useRegistrationDraft } from '@/src/hooks/accounts/useRegistrationDraft';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import type { AuthScreenProps } from './auth-stack';

const SUBTITLES = {
  student: 'Meals and lunch vouchers, on your phone.',
  scanner: 'Scan students in at the dining hall.',
  merchant: 'Take voucher payments at your shop.',
};

const FIELD_BY_REFUSAL_CODE: Partial<Record<RefusalCode, 'email' | 'password'>> = {
  email_in_use: 'email',
  invalid_email: 'email',
  weak_password: 'password',
};

export function RegisterScreen({ navigation }: AuthScreenProps<'Register'>) {
  const draft = useRegistrationDraft();
  const { run, isRunning, errorMessage, refusal, clearError } = useRegistration();
  const { isShort } = useWindowLayout();
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const form = useFormik({
    initialValues: { ...getInitialDetails(draft), email: '', password: '' },
    validationSchema: registrationFormSchema,
    onSubmit: (values) => run(registrationFormSchema.cast(values)),
  });
  const { role, ...textValues } = form.values;
  const discardGuard = useDiscardGuard(form.dirty && Object.values(textValues).some(Boolean));
  const refusedField = refusal && FIELD_BY_REFUSAL_CODE[refusal.code];

  // Focus scrolls the last two fields into view, where a small phone would hide their errors.
  useEffect(() => {
    if (refusedField === 'email') emailRef.current?.focus();
    if (refusedField === 'password') passwordRef.current?.focus();
  }, [refusedField]);

  async function handleSubmit() {
    const { email, password, ...detailErrors } = await form.validateForm();
    const areDetailsValid = Object.keys(detailErrors).length === 0;
    if (areDetailsValid && (email || password)) (email ? emailRef : passwordRef).current?.focus();
    await form.submitForm();
  }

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
      header={<NavigationHeader onBack={() => navigation.popTo('Welcome')} />}
      footer={
        <FormActions
          submitLabel="Create account"
          isLoading={isRunning}
          errorMessage={refusedField ? null : errorMessage}
          onSubmit={handleSubmit}
        >
          {!isShort && signInPrompt}
        </FormActions>
      }
    >
      <ScreenTitle title="Create your account" subtitle={SUBTITLES[role]} />
      <FormikProvider value={form}>
        <AccountDetailsFields
          returnKeyType="next"
          onSubmitEditing={() => emailRef.current?.focus()}
        />
        <EmailField
          ref={emailRef}
          label={role === 'student' ? 'University email' : 'Email'}
          errorMessage={refusedField === 'email' ? errorMessage : null}
          textContentType="username"
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={clearError}
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <FormField
          ref={passwordRef}
          name="password"
          label="Password"
          icon="lock-closed-outline"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          errorMessage={refusedField === 'password' ? errorMessage : null}
          isPassword
          autoComplete="new-password"
          returnKeyType="go"
          onChangeText={clearError}
          onSubmitEditing={handleSubmit}
        />
      </FormikProvider>
      {isShort && signInPrompt}
      <DiscardSheet {...discardGuard} />
    </Screen>
  );
}
