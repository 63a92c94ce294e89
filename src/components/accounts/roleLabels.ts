import type { Role } from '@skaftin/domain/accounts';
import type { IconName } from '../ui/Icon';

export const ROLE_LABELS: Record<Role, string> = {
  student: 'Student',
  scanner: 'Scanner',
  merchant: 'Merchant',
  admin: 'Admin',
};

export const ROLE_ICONS: Record<Role, IconName> = {
  student: 'school-outline',
  scanner: 'scan-outline',
  merchant: 'storefront-outline',
  admin: 'shield-checkmark-outline',
};
