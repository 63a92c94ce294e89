import type { PeopleFilter } from '@skaftin/domain/callables/people';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

const FILTER_CHIPS: { filter: PeopleFilter; label: string }[] = [
  { filter: 'all', label: 'All' },
  { filter: 'student', label: 'Students' },
  { filter: 'scanner', label: 'Scanners' },
  { filter: 'merchant', label: 'Merchants' },
  { filter: 'admin', label: 'Admins' },
  { filter: 'unregistered', label: 'No account' },
  { filter: 'pending', label: 'Pending' },
  { filter: 'suspended', label: 'Suspended' },
  { filter: 'rejected', label: 'Rejected' },
];

interface PeopleFilterChipsProps {
  value: PeopleFilter;
  onChange: (filter: PeopleFilter) => void;
}

export function PeopleFilterChips({ value, onChange }: PeopleFilterChipsProps) {
  return (
    <ChipRow>
      {FILTER_CHIPS.map(({ filter, label }) => (
        <Chip
          key={filter}
          label={label}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
