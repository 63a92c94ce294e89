import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardSheetProps {
  isVisible: boolean;
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardSheet({ isVisible, onDiscard, onCancel }: DiscardSheetProps) {
  return (
    <ConfirmationSheet
      isVisible={isVisible}
      icon="trash-outline"
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
