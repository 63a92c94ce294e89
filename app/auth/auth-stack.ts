import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

type AuthParamList = {
  Welcome: undefined;
  Register: undefined;
  SignIn: undefined;
  ForgotPassword: { email: string };
  Privacy: undefined;
};

export type AuthScreenProps<Name extends keyof AuthParamList> = NativeStackScreenProps<
  AuthParamList,
  Name
>;

export const AuthStack = createNativeStackNavigator<AuthParamList>();
