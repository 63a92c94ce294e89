import { FormikProvider, useFormik } from 'formik';
import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { isEmailIdentifier, signInFormSchema } from '@skaftin/domain/accountForms';
import { spacing } from '@/constants/theme';
import { EmailField } from '@/src/components/accounts/EmailField';
import { FormActions } from '@/src/components/accounts/FormActions';
import { LinkPrompt } from '@/src/components/accounts/LinkPrompt';
import { BrandMark } from '@/src/components/brand/BrandMark';
import { FormField } from '@/src/components/ui/FormField';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenTitle } from '@/src/components/ui/ScreenTitle';
import { TextLink } from '@/src/components/ui/TextLink';
import { useWindowLayout } from '@/src/components/ui/useWindowLayout';
import { useSignIn } from '@/src/hooks/accounts/useSignIn';
import type { AuthScreenProps } from './auth-stack';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const signIn = useSignIn();
  const { isShort } = useWindowLayout();
  const passwordRef = useRef<TextInput>(null);
  const form = useFormik({
    initialValues: { identifier: '', password: '' },
    validationSchema: signInFormSchema,
    onSubmit: (values) => signIn.run(signInFormSchema.cast(values)),
  });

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
        <FormActions
          submitLabel="Sign in"
          isLoading={signIn.isRunning}
          errorMessage={signIn.errorMessage}
          onSubmit={form.submitForm}
        >
          {!isShort && (
            <LinkPrompt
              question="New to Skaftin?"
              label="Create an account"
              onPress={() => navigation.popTo('Register')}
            />
          )}
        </FormActions>
      }
    >
      {!isShort && <BrandMark />}
      <ScreenTitle title="Welcome back" subtitle="Sign in to your Skaftin account." />
      <FormikProvider value={form}>
        <EmailField
          name="identifier"
          label="Student number or email"
          icon="person-outline"
          autoComplete="username"
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={signIn.clearError}
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <FormField
          ref={passwordRef}
          name="password"
          label="Password"
          icon="lock-closed-outline"
          isPassword
          autoComplete="current-password"
          returnKeyType="go"
          onChangeText={signIn.clearError}
          onSubmitEditing={form.submitForm}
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
