import { formatAmount } from '@skaftin/domain/money';
import { useChargeCreation } from '@/src/hooks/payments/useChargeCreation';
import { StudentScanner } from '../../cards/student-scanner';
import type { StackScreenProps } from '../../navigation/stack';

export function ChargeScanScreen({ navigation, route }: StackScreenProps<'ChargeScan'>) {
  const { amountCents } = route.params;
  const creation = useChargeCreation(amountCents, (charge) => {
    if (!navigation.isFocused()) return;
    // Back must not return to an amount that has already been charged.
    navigation.popToTop();
    navigation.navigate('ChargeStatus', { charge });
  });
  const errorAction = creation.isAlreadyPending
    ? { label: 'See waiting charges', onPress: navigation.goBack }
    : creation.retry && { label: 'Retry', onPress: creation.retry };

  return (
    <StudentScanner
      codeKind="any"
      title={`Charge ${formatAmount(amountCents)}`}
      hint="Scan the entry code or student card"
      submitLabel="Send charge"
      request={creation}
      errorAction={errorAction}
      onSubmit={creation.chargeStudent}
      onClose={navigation.goBack}
    />
  );
}
