import type { PendingAccount } from '@skaftin/domain/callables/accounts';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { formatEmail } from './formatEmail';
import { ROLE_ICONS, ROLE_LABELS } from './roleLabels';

interface AccountRowProps extends Pick<ListRowProps, 'isFlush'> {
  account: PendingAccount;
}

export function getAccountName({ shopName, registeredName }: PendingAccount): string {
  return shopName ?? registeredName;
}

export function AccountRow({ account, isFlush }: AccountRowProps) {
  const { role, email, registeredName, shopName } = account;
  const roleLine = shopName ? `${ROLE_LABELS[role]} · ${registeredName}` : ROLE_LABELS[role];
  return (
    <ListRow
      icon={ROLE_ICONS[role]}
      tone={role === 'merchant' ? 'warning' : 'accent'}
      title={getAccountName(account)}
      caption={`${roleLine}\n${formatEmail(email)}`}
      isFlush={isFlush}
    />
  );
}
