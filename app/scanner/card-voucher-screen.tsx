import { useState } from 'react';
import type { CardIdentifier } from '@skaftin/domain/studentIdentifier';
import { CodeScanner } from '@/src/components/camera/CodeScanner';
import { CARD_VOUCHER_TITLES } from '@/src/components/cards/cardVoucherLabels';
import { StudentNumberSheet } from '@/src/components/cards/StudentNumberSheet';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { useCodeScanner } from '@/src/hooks/useCodeScanner';
import { useCardVoucherPreview } from '@/src/hooks/vouchers/useCardVoucher';
import type { StackScreenProps } from '../navigation/stack';

export function CardVoucherScreen({ navigation, route }: StackScreenProps<'CardVoucher'>) {
  const { action } = route.params;
  const lookup = useCardVoucherPreview();
  const isOnline = useIsOnline();
  const [isTyping, setIsTyping] = useState(false);
  const scanner = useCodeScanner({
    onScan: (text) => findStudent({ method: 'card', text }),
    isPaused: lookup.isRunning || isTyping,
  });

  async function findStudent(student: CardIdentifier) {
    const result = await lookup.run(student);
    if (!result.isSuccess || !navigation.isFocused()) return;
    setIsTyping(false);
    navigation.navigate('ConfirmCardVoucher', { action, student, preview: result.value });
  }

  function handleTypingChange(nextIsTyping: boolean) {
    lookup.clearError();
    setIsTyping(nextIsTyping);
  }

  return (
    <>
      <CodeScanner
        scanner={scanner}
        codeKind="card"
        title={CARD_VOUCHER_TITLES[action]}
        hint="Scan the barcode on the student card"
        isBusy={lookup.isRunning}
        onClose={navigation.goBack}
        banner={
          lookup.errorMessage !== null && !isTyping ? (
            <Banner tone="error" message={lookup.errorMessage} />
          ) : (
            !isOnline && <OfflineBanner />
          )
        }
        footer={
          <Button
            label="Type student number"
            icon="keypad-outline"
            variant="secondary"
            onPress={() => handleTypingChange(true)}
          />
        }
      />
      <StudentNumberSheet
        isVisible={isTyping}
        submitLabel="Find student"
        isLoading={lookup.isRunning}
        errorMessage={lookup.errorMessage}
        onSubmit={(text) => findStudent({ method: 'studentNumber', text })}
        onClose={() => handleTypingChange(false)}
      />
    </>
  );
}
