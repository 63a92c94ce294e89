import { accountRoutes } from '../account/account-routes';
import { ProfileScreen } from '../account/profile-screen';
import { HistoryScreen } from '../history/history-screen';
import { Stack, STACK_OPTIONS } from '../navigation/stack';
import { Tab, useTabOptions } from '../navigation/tabs';
import { EntryQrScreen } from './entry-qr-screen';
import { payRoutes, type PayParamList } from './pay/pay-routes';
import { PaymentOverlay } from './pay/payment-overlay';
import { ScanMerchantScreen } from './pay/scan-merchant-screen';
import { StudentHomeScreen } from './student-home-screen';

export type StudentParamList = { EntryQr: undefined } & PayParamList;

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
        {payRoutes}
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
