import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountParamList } from '../account/account-routes';
import type { AdminParamList } from '../admin/admin-navigator';
import type { MerchantParamList } from '../merchant/merchant-navigator';
import type { ScannerParamList } from '../scanner/scanner-navigator';
import type { StudentParamList } from '../student/student-navigator';
import type { TabParamList } from './tabs';

/** Each role's navigator registers only its own routes on `Stack`. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  StudentParamList &
  ScannerParamList &
  MerchantParamList &
  AdminParamList;

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export const Stack = createNativeStackNavigator<StackParamList>();

export const STACK_OPTIONS = { headerShown: false };
