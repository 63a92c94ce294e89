import { PrivacyScreen } from '../account/privacy-screen';
import { STACK_OPTIONS } from '../navigation/stack';
import { AuthStack } from './auth-stack';
import { ForgotPasswordScreen } from './forgot-password-screen';
import { RegisterScreen } from './register-screen';
import { SignInScreen } from './sign-in-screen';
import { WelcomeScreen } from './welcome-screen';

export function AuthNavigator() {
  return (
    <AuthStack.Navigator screenOptions={STACK_OPTIONS}>
      <AuthStack.Screen name="Welcome" component={WelcomeScreen} />
      <AuthStack.Screen name="Register" component={RegisterScreen} />
      <AuthStack.Screen name="SignIn" component={SignInScreen} />
      <AuthStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <AuthStack.Screen name="Privacy" component={PrivacyScreen} />
    </AuthStack.Navigator>
  );
}
