import type { PersonSummary } from '@skaftin/domain/callables/people';
import { getInitials } from '../ui/getInitials';
import { ListRow } from '../ui/ListRow';
import { formatNumberOrRole, STATUS_BADGES } from './personLabels';

interface PersonRowProps {
  person: PersonSummary;
  onPress: () => void;
}

export function PersonRow({ person, onPress }: PersonRowProps) {
  const { name, role, status } = person;
  return (
    <ListRow
      title={name}
      caption={formatNumberOrRole(person)}
      icon={role === 'merchant' ? 'storefront-outline' : undefined}
      initials={getInitials(name)}
      tone={status === 'active' ? 'accent' : 'neutral'}
      badge={status === 'active' ? undefined : STATUS_BADGES[status]}
      onPress={onPress}
    />
  );
}
