import type { PersonSummary } from '@skaftin/domain/callables/people';
import { ROLE_LABELS } from '../accounts/roleLabels';
import { getInitials } from '../ui/getInitials';
import { ListRow } from '../ui/ListRow';
import { STATUS_BADGES } from './statusBadges';

interface PersonRowProps {
  person: PersonSummary;
  onPress: () => void;
}

export function PersonRow({ person, onPress }: PersonRowProps) {
  const { name, role, status, studentNumber } = person;
  return (
    <ListRow
      title={name}
      caption={studentNumber ?? ROLE_LABELS[role]}
      icon={role === 'merchant' ? 'storefront-outline' : undefined}
      initials={getInitials(name)}
      tone={status === 'active' ? 'accent' : 'neutral'}
      badge={status === 'active' ? undefined : STATUS_BADGES[status]}
      onPress={onPress}
    />
  );
}
