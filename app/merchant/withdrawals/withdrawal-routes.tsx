import { Stack } from '../../navigation/stack';
import { BankDetailsScreen } from './bank-details-screen';
import { WithdrawScreen } from './withdraw-screen';
import { WithdrawalsScreen } from './withdrawals-screen';

export type WithdrawalParamList = {
  Withdraw: undefined;
  Withdrawals: undefined;
  BankDetails: undefined;
};

export const withdrawalRoutes = (
  <Stack.Group>
    <Stack.Screen name="Withdraw" component={WithdrawScreen} />
    <Stack.Screen name="Withdrawals" component={WithdrawalsScreen} />
    <Stack.Screen name="BankDetails" component={BankDetailsScreen} />
  </Stack.Group>
);
