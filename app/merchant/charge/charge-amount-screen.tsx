import { formatAmount } from '@skaftin/domain/money';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { PendingChargeList } from '@/src/components/payments/PendingChargeList';
import { Button } from '@/src/components/ui/Button';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { AmountEntry } from '@/src/components/wallet/AmountEntry';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { usePendingCharges } from '@/src/hooks/payments/usePendingCharges';
import { useAmountInput } from '@/src/hooks/useAmountInput';
import type { StackScreenProps } from '../../navigation/stack';

export function ChargeAmountScreen({ navigation }: StackScreenProps<'Charge'>) {
  const isOnline = useIsOnline();
  const pendingCharges = usePendingCharges('merchantId');
  const input = useAmountInput();
  const { amountCents } = input;

  return (
    <Screen
      header={<NavigationHeader title="Charge a student" onBack={navigation.goBack} />}
      footer={
        <Button
          label={amountCents === 0 ? 'Enter an amount' : `Charge ${formatAmount(amountCents)}`}
          icon={amountCents === 0 ? undefined : 'scan-outline'}
          isDisabled={amountCents === 0}
          onPress={() => navigation.navigate('ChargeScan', { amountCents })}
        />
      }
    >
      {pendingCharges.length > 0 && (
        <PendingChargeList
          charges={pendingCharges}
          onSelect={(charge) => navigation.navigate('ChargeStatus', { charge })}
        />
      )}
      <AmountEntry
        input={input}
        banner={!isOnline && <OfflineBanner />}
        hint="Next, scan their entry code or student card."
      />
    </Screen>
  );
}
