import { useState } from 'react';
import { formatAmount } from '@skaftin/domain/money';
import { parseMerchantPayload, parseStudentPayload } from '@skaftin/domain/qrPayload';
import type { StudentIdentifier } from '@skaftin/domain/studentIdentifier';
import { CodeScanner } from '@/src/components/camera/CodeScanner';
import { StudentNumberSheet } from '@/src/components/cards/StudentNumberSheet';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { useChargeCreation } from '@/src/hooks/payments/useChargeCreation';
import { useCodeScanner } from '@/src/hooks/useCodeScanner';
import type { StackScreenProps } from '../../navigation/stack';

export function ChargeScanScreen({ navigation, route }: StackScreenProps<'ChargeScan'>) {
  const { amountCents } = route.params;
  const [isTyping, setIsTyping] = useState(false);
  const creation = useChargeCreation(amountCents, (charge) => {
    if (!navigation.isFocused()) return;
    setIsTyping(false);
    // Back must not return to an amount that has already been charged.
    navigation.popToTop();
    navigation.navigate('ChargeStatus', { charge });
  });
  const { chargeStudent, isRunning, errorMessage } = creation;
  const scanner = useCodeScanner({
    onScan: (text) => chargeStudent(getScannedIdentifier(text)),
    isPaused: isRunning || isTyping,
  });

  function handleTypeNumber() {
    creation.clearError();
    setIsTyping(true);
  }

  function getErrorAction() {
    if (creation.isAlreadyPending)
      return { label: 'See waiting charges', onPress: navigation.goBack };
    return creation.retry && { label: 'Retry', onPress: creation.retry };
  }

  return (
    <>
      <CodeScanner
        scanner={scanner}
        codeKind="any"
        title={`Charge ${formatAmount(amountCents)}`}
        hint="Point the camera at the entry code or student card"
        onClose={navigation.goBack}
        isBusy={isRunning}
        banner={
          errorMessage && !isTyping ? (
            <Banner tone="error" message={errorMessage} action={getErrorAction()} />
          ) : null
        }
        footer={
          <Button
            label="Type student number"
            icon="keypad-outline"
            variant="secondary"
            isDisabled={isRunning}
            onPress={handleTypeNumber}
          />
        }
      />
      <StudentNumberSheet
        isVisible={isTyping}
        submitLabel="Send charge"
        isLoading={isRunning}
        errorMessage={errorMessage}
        onSubmit={(text) => chargeStudent({ method: 'studentNumber', text })}
        onClose={() => setIsTyping(false)}
      />
    </>
  );
}

/** A shop code counts as `qr`, so that its refusal speaks of entry codes rather than cards. */
function getScannedIdentifier(text: string): StudentIdentifier {
  return { method: parseStudentPayload(text) || parseMerchantPayload(text) ? 'qr' : 'card', text };
}
