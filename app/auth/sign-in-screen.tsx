import { FormikProvider, useFormik } from 'formik';
import { StyleSheet, View } from 'react-native';
import { isEmailIdentifier, signInFormSchema } from '@skaftin/domain/accountForms';
import { spacing } from '@/constants/theme';
import { LinkPrompt } from '@/src/components/accounts/LinkPrompt';
import { BrandMark } from '@/src/components/brand/BrandMark';
import { EmailField } from '@/src/components/forms/EmailField';
import { SubmitButton } from '@/src/components/forms/SubmitButton';
import { FormField } from '@/src/components/ui/FormField';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenTitle } from '@/src/components/ui/ScreenTitle';
import { TextLink } from '@/src/components/ui/TextLink';
import { useWindowLayout } from '@/src/components/ui/useWindowLayout';
import { useSignIn } from '@/src/hooks/accounts/useSignIn';
import { useFormFields } from '@/src/hooks/forms/useFormFields';
import type { AuthScreenProps } from './auth-stack';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const signIn = useSignIn();
  const { isShort } = useWindowLayout();
  const form = useFormik({
    initialValues: { identifier: '', password: '' },
    validationSchema: signInFormSchema,
    onSubmit: (values) => signIn.run(signInFormSchema.cast(values)),
  });
  const { getFieldProps, formErrorMessage } = useFormFields(
    form,
    ['identifier', 'password'],
    signIn,
  );

  function handleForgotPassword() {
    const { identifier } = form.values;
    navigation.navigate('ForgotPassword', {
      email: isEmailIdentifier(identifier) ? identifier : '',
    });
  }

  return (
    <Screen
      header={<NavigationHeader onBack={navigation.goBack} />}
      footer={
        <>
          <SubmitButton
            label="Sign in"
            isLoading={signIn.isRunning}
            errorMessage={formErrorMessage}
            onPress={form.submitForm}
          />
          {!isShort && (
            <LinkPrompt
              question="New to Skaftin?"
              label="Create an account"
              onPress={() => navigation.popTo('Register')}
            />
          )}
        </>
      }
    >
      {!isShort && <BrandMark />}
      <ScreenTitle title="Welcome back" subtitle="Sign in to your Skaftin account." />
      <FormikProvider value={form}>
        <EmailField
          {...getFieldProps('identifier')}
          label="Student number or email"
          icon="person-outline"
          autoComplete="username"
        />
        <FormField
          {...getFieldProps('password')}
          label="Password"
          icon="lock-closed-outline"
          isPassword
          autoComplete="current-password"
        />
      </FormikProvider>
      <View style={styles.forgotPassword}>
        <TextLink label="Forgot password?" onPress={handleForgotPassword} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignItems: 'flex-end', marginTop: -spacing.md },
});
