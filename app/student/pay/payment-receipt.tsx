import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import type { PaymentResult } from '@skaftin/domain/callables/payments';
import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import type { StackScreenProps } from '../../navigation/stack';
import { StudentOutcome } from './student-outcome';

interface PaymentReceiptProps {
  result: PaymentResult;
  navigation: StackScreenProps<'PayAmount'>['navigation'];
}

export function PaymentReceipt({ result, navigation }: PaymentReceiptProps) {
  // Selects Home underneath. After Back or a swipe, the Pay tab would scan the same code again.
  useEffect(() => {
    const [tabsRoute] = navigation.getState().routes;
    navigation.dispatch({ ...CommonActions.setParams({ screen: 'Home' }), source: tabsRoute?.key });
  }, [navigation]);

  return (
    <Screen testID="receipt" footer={<Button label="Done" onPress={navigation.goBack} />}>
      <StudentOutcome {...result} />
    </Screen>
  );
}
