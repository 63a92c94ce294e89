import type { CardVoucherPreview } from '@skaftin/domain/callables/vouchers';
import type { Meal } from '@skaftin/domain/campus';
import type { CardIdentifier } from '@skaftin/domain/studentIdentifier';
import type { CardVoucherAction } from '@/src/hooks/vouchers/useCardVoucher';
import { accountRoutes } from '../account/account-routes';
import { ProfileScreen } from '../account/profile-screen';
import { Stack, STACK_OPTIONS } from '../navigation/stack';
import { Tab, useTabOptions } from '../navigation/tabs';
import { CardVoucherScreen } from './card-voucher-screen';
import { ConfirmCardVoucherScreen } from './confirm-card-voucher-screen';
import { ScanEntryScreen } from './scan-entry-screen';
import { ScannerHomeScreen } from './scanner-home-screen';

export type ScannerParamList = {
  ScanEntry: { residenceId: string; meal: Meal };
  CardVoucher: { action: CardVoucherAction };
  ConfirmCardVoucher: {
    action: CardVoucherAction;
    student: CardIdentifier;
    preview: CardVoucherPreview;
  };
};

export function ScannerNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={ScannerTabs} />
      <Stack.Screen name="ScanEntry" component={ScanEntryScreen} />
      <Stack.Screen name="CardVoucher" component={CardVoucherScreen} />
      <Stack.Screen name="ConfirmCardVoucher" component={ConfirmCardVoucherScreen} />
      {accountRoutes}
    </Stack.Navigator>
  );
}

function ScannerTabs() {
  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen name="Home" component={ScannerHomeScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
