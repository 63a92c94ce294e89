import { useState } from 'react';
import type { Residence } from '@skaftin/domain/campus';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SelectSheet } from '../ui/SelectSheet';

interface ResidencePickerProps {
  residences: Residence[];
  selectedResidence: Residence | undefined;
  onSelect: (residenceId: string) => void;
}

export function ResidencePicker({ residences, selectedResidence, onSelect }: ResidencePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="business-outline"
          title={selectedResidence?.name ?? 'Choose your dining hall'}
          caption={selectedResidence ? 'Change dining hall' : "Where you're scanning"}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <SelectSheet
        isVisible={isOpen}
        title="Where are you scanning?"
        options={residences.map(({ id, name }) => ({
          value: id,
          label: name,
          icon: 'business-outline',
        }))}
        value={selectedResidence?.id}
        emptyMessage="There are no dining halls yet. Ask the residence office to add one."
        onChange={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
