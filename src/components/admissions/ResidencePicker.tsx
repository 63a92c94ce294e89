import { useState } from 'react';
import type { Residence } from '@skaftin/domain/campus';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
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
  const handleOpen = () => setIsOpen(true);

  return (
    <>
      {selectedResidence ? (
        <ListGroup>
          <ListRow
            icon="business-outline"
            title={selectedResidence.name}
            caption="Change dining hall"
            onPress={handleOpen}
          />
        </ListGroup>
      ) : (
        <Card>
          <EmptyState
            icon="business-outline"
            title="Start your shift"
            message="Tell us where you're scanning. This phone will remember it."
            action={{ label: 'Choose your dining hall', variant: 'primary', onPress: handleOpen }}
          />
        </Card>
      )}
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
