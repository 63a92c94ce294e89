import { Stack } from '../navigation/stack';
import { DeleteAccountScreen } from './delete-account-screen';
import { PrivacyScreen } from './privacy-screen';

export type AccountParamList = {
  Privacy: undefined;
  DeleteAccount: undefined;
};

export const accountRoutes = (
  <Stack.Group>
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
