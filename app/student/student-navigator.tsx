import type { MerchantSummary } from '@skaftin/domain/callables/payments';
import { accountRoutes } from '../account/account-routes';
import { ProfileScreen } from '../account/profile-screen';
import { HistoryScreen } from '../history/history-screen';
import { Stack, STACK_OPTIONS } from '../navigation/stack';
import { Tab, useTabOptions } from '../navigation/tabs';
import { EntryQrScreen } from './entry-qr-screen';
import { PayAmountScreen } from './pay/pay-amount-screen';
import { PaymentOverlay } from './pay/payment-overlay';
import { ScanMerchantScreen } from './pay/scan-merchant-screen';
import { StudentHomeScreen } from './student-home-screen';

export type StudentParamList = { EntryQr: undefined; PayAmount: MerchantSummary };

export function StudentNavigator() {
  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={StudentTabs} />
        {/* Not a native modal, which would cover PaymentOverlay on iOS. */}
        <Stack.Screen
          name="EntryQr"
          component={EntryQrScreen}
          options={{ animation: 'fade_from_bottom' }}
        />
        <Stack.Screen name="PayAmount" component={PayAmountScreen} />
        {accountRoutes}
      </Stack.Navigator>
      <PaymentOverlay />
    </>
  );
}

function StudentTabs() {
  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen name="Home" component={StudentHomeScreen} />
      <Tab.Screen name="Pay" component={ScanMerchantScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
