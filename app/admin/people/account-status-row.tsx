import type { User } from '@skaftin/domain/accounts';
import type { PersonSummary } from '@skaftin/domain/callables/people';
import { ListRow } from '@/src/components/ui/ListRow';
import { getRefusalMessage } from '@/src/messages/errorMessages';
import { ConfirmedActionRow } from './confirmed-action-row';

interface AccountStatusRowProps {
  account: Pick<User, 'id' | 'status'>;
  person: PersonSummary;
  isCaller: boolean;
}

/** The one status change that `account` allows. */
export function AccountStatusRow({ account, person, isCaller }: AccountStatusRowProps) {
  const fields = { userId: account.id };

  if (isCaller) {
    const caption = getRefusalMessage('cannot_suspend_self');
    return <ListRow isDisabled icon="ban-outline" title="Suspend account" caption={caption} />;
  }
  if (account.status === 'active') {
    return (
      <ConfirmedActionRow
        callable="suspendAccount"
        fields={fields}
        isDestructive
        icon="ban-outline"
        label="Suspend account"
        question={`Suspend ${person.name}?`}
        consequence="They can't use Skaftin until you reinstate them. Any money stays in their wallet."
      />
    );
  }
  if (account.status === 'pending' && person.status === 'unverified') {
    return (
      <ListRow
        isDisabled
        icon="checkmark-circle-outline"
        title="Activate account"
        caption="They must verify their email address first."
      />
    );
  }

  const verb = account.status === 'suspended' ? 'Reinstate' : 'Activate';
  return (
    <ConfirmedActionRow
      callable={account.status === 'pending' ? 'activateAccount' : 'reinstateAccount'}
      fields={fields}
      icon="checkmark-circle-outline"
      label={`${verb} account`}
      question={`${verb} ${person.name}?`}
      consequence={`They can use their ${person.role} account straight away.`}
    />
  );
}
