import { accountRoutes } from '../account/account-routes';
import { Stack, STACK_OPTIONS } from '../navigation/stack';
import { chargeRoutes, type ChargeParamList } from './charge/charge-routes';
import { MerchantTabs } from './merchant-tabs';
import { PaymentAlertOverlay } from './payment-alert-overlay';
import { RefundScreen } from './refunds/refund-screen';
import { MerchantQrScreen } from './merchant-qr-screen';
import { StatementScreen } from './statement-screen';
import { withdrawalRoutes, type WithdrawalParamList } from './withdrawals/withdrawal-routes';

export type MerchantParamList = {
  MerchantQr: undefined;
  Refund: { paymentId: string };
  Statement: undefined;
} & ChargeParamList &
  WithdrawalParamList;

export function MerchantNavigator() {
  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={MerchantTabs} />
        <Stack.Screen name="MerchantQr" component={MerchantQrScreen} />
        <Stack.Screen name="Refund" component={RefundScreen} />
        <Stack.Screen name="Statement" component={StatementScreen} />
        {chargeRoutes}
        {withdrawalRoutes}
        {accountRoutes}
      </Stack.Navigator>
      <PaymentAlertOverlay />
    </>
  );
}
