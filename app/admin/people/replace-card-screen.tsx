import { useState } from 'react';
import { CodeScanner } from '@/src/components/camera/CodeScanner';
import { CardCodeSheet } from '@/src/components/people/CardCodeSheet';
import { Button } from '@/src/components/ui/Button';
import { useCallableMutation } from '@/src/hooks/data/useCallableMutation';
import { useCodeScanner } from '@/src/hooks/useCodeScanner';
import type { StackScreenProps } from '../../navigation/stack';

export function ReplaceCardScreen({ navigation, route }: StackScreenProps<'ReplaceCard'>) {
  const { student } = route.params;
  const [cardText, setCardText] = useState<string | null>(null);
  const scanner = useCodeScanner({ onScan: setCardText, isPaused: cardText !== null });
  const replacing = useCallableMutation('replaceCard');
  // The admin has just read that the card is blocked, so submitting it again is a confirmation.
  const isRevokedCardAllowed = replacing.refusal?.code === 'card_blocked';

  function handleClose() {
    setCardText(null);
    replacing.clearError();
  }

  async function handleSubmit(cardCode: string) {
    const { studentNumber } = student;
    const { isSuccess } = await replacing.run({ studentNumber, cardCode, isRevokedCardAllowed });
    if (!isSuccess) return;
    handleClose();
    navigation.goBack();
  }

  return (
    <>
      <CodeScanner
        scanner={scanner}
        codeKind="card"
        title={student.cardCode === null ? 'Add a card' : 'Replace card'}
        hint="Scan the barcode on the new student card"
        onClose={navigation.goBack}
        footer={
          <Button
            label="Type the card code"
            icon="keypad-outline"
            variant="secondary"
            onPress={() => setCardText('')}
          />
        }
      />
      <CardCodeSheet
        student={student}
        initialText={cardText}
        submitLabel={isRevokedCardAllowed ? 'Unblock and use this card' : 'Use this card'}
        isLoading={replacing.isRunning}
        errorMessage={replacing.errorMessage}
        onChangeText={replacing.clearError}
        onSubmit={handleSubmit}
        onClose={handleClose}
      />
    </>
  );
}
