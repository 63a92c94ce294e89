import { formatAmount } from '@skaftin/domain/money';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { ChargeCountdown } from '@/src/components/payments/ChargeCountdown';
import { PaymentOutcome } from '@/src/components/payments/PaymentOutcome';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { ButtonRow } from '@/src/components/ui/ButtonRow';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { ResultView } from '@/src/components/ui/ResultView';
import { Screen } from '@/src/components/ui/Screen';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { useChargeStatus } from '@/src/hooks/payments/useChargeStatus';
import { useKeepAwake } from '@/src/hooks/useDisplay';
import { getMerchantOutcomeText } from '@/src/messages/paymentMessages';
import type { StackScreenProps } from '../../navigation/stack';

export function ChargeStatusScreen({ navigation, route }: StackScreenProps<'ChargeStatus'>) {
  const { timezone } = useCampus().settings;
  const isOnline = useIsOnline();
  const { charge, isOverdue, cancelCharge, isCancelling, errorMessage } = useChargeStatus(
    route.params.charge,
  );
  const amount = formatAmount(charge.amountCents);

  useKeepAwake();

  if (charge.status !== 'pending') {
    return (
      <Screen
        testID="charge-outcome"
        footer={
          <ButtonRow>
            <Button
              label="New charge"
              variant="secondary"
              onPress={() => navigation.popTo('Charge')}
            />
            <Button label="Done" onPress={navigation.popToTop} />
          </ButtonRow>
        }
      >
        <PaymentOutcome
          payment={charge}
          text={getMerchantOutcomeText(charge)}
          timezone={timezone}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={<NavigationHeader title="Charge sent" onClose={navigation.goBack} />}
      footer={
        <>
          {errorMessage ? (
            <Banner tone="error" message={errorMessage} />
          ) : (
            !isOnline && <OfflineBanner />
          )}
          <Button
            label={isOverdue ? 'Check again' : 'Cancel charge'}
            variant={isOverdue ? 'primary' : 'destructiveSecondary'}
            isLoading={isCancelling}
            onPress={cancelCharge}
          />
        </>
      }
    >
      {isOverdue ? (
        <ResultView
          status="pending"
          amount={amount}
          title="Payment not confirmed yet"
          message="The student may have paid. Check before you charge them again."
        />
      ) : (
        <ResultView
          status="pending"
          amount={amount}
          title={`Waiting for ${charge.studentName ?? 'the student'}`}
          message="Ask them to open Skaftin and approve."
        >
          <ChargeCountdown expiresAt={charge.expiresAt} />
        </ResultView>
      )}
    </Screen>
  );
}
