import { ErrorState } from '@/src/components/ui/ErrorState';
import { ListSkeleton } from '@/src/components/ui/ListSkeleton';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { useReceivedPayment } from '@/src/hooks/refunds/useReceivedPayment';
import { getRefusalMessage } from '@/src/messages/errorMessages';
import type { StackScreenProps } from '../../navigation/stack';
import { RefundFlow } from './refund-flow';

export function RefundScreen({ navigation, route }: StackScreenProps<'Refund'>) {
  const payment = useReceivedPayment(route.params.paymentId);
  if (payment.data) return <RefundFlow payment={payment.data} onClose={navigation.goBack} />;

  return (
    <Screen header={<NavigationHeader title="Refund" onBack={navigation.goBack} />}>
      <QueryState query={payment} skeleton={<ListSkeleton rowCount={1} />}>
        {() => <ErrorState message={getRefusalMessage('not_found')} onRetry={payment.retry} />}
      </QueryState>
    </Screen>
  );
}
