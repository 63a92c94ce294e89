import { useRegistrationDraft } from '@/src/hooks/accounts/useRegistrationDraft';
import { PrivacyScreen } from '../account/privacy-screen';
import { STACK_OPTIONS } from '../navigation/stack';
import { AuthStack } from './auth-stack';
import { ForgotPasswordScreen } from './forgot-password-screen';
import { RegisterScreen } from './register-screen';
import { SignInScreen } from './sign-in-screen';
import { WelcomeScreen } from './welcome-screen';

export function AuthNavigator() {
  // A draft exists at mount only after "Start again".
  const draft = useRegistrationDraft();
  return (
    <AuthStack.Navigator
      initialRouteName={draft ? 'Register' : 'Welcome'}
      screenOptions={STACK_OPTIONS}
    >
      <AuthStack.Screen name="Welcome" component={WelcomeScreen} />
      <AuthStack.Screen name="Register" component={RegisterScreen} />
      <AuthStack.Screen name="SignIn" component={SignInScreen} />
      <AuthStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <AuthStack.Screen name="Privacy" component={PrivacyScreen} />
    </AuthStack.Navigator>
  );
}
