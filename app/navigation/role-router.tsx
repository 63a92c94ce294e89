import type { ComponentType } from 'react';
import type { Role } from '@skaftin/domain/accounts';
import { useCampusSubscription } from '@/src/hooks/campus/useCampusSubscription';
import { StartupScreen } from '../account/startup-screen';
import { AdminNavigator } from '../admin/admin-navigator';
import { MerchantNavigator } from '../merchant/merchant-navigator';
import { ScannerNavigator } from '../scanner/scanner-navigator';
import { StudentNavigator } from '../student/student-navigator';

const NAVIGATORS: Record<Role, ComponentType> = {
  student: StudentNavigator,
  scanner: ScannerNavigator,
  merchant: MerchantNavigator,
  admin: AdminNavigator,
};

interface RoleRouterProps {
  role: Role;
}

export function RoleRouter({ role }: RoleRouterProps) {
  const { isLoaded, errorMessage, retry } = useCampusSubscription();
  const Navigator = NAVIGATORS[role];
  return isLoaded ? <Navigator /> : <StartupScreen errorMessage={errorMessage} onRetry={retry} />;
}
