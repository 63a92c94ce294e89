import type { KeypadKey } from '@skaftin/domain/amountInput';
import { formatAmount } from '@skaftin/domain/money';
import { MerchantCard } from '@/src/components/payments/MerchantCard';
import { PaymentFailureBanner } from '@/src/components/payments/PaymentFailureBanner';
import { UnknownOutcome } from '@/src/components/payments/UnknownOutcome';
import { Button } from '@/src/components/ui/Button';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { useWindowLayout } from '@/src/components/ui/useWindowLayout';
import { AmountEntry } from '@/src/components/wallet/AmountEntry';
import { useLastUpdatedText } from '@/src/hooks/campus/useLastUpdatedText';
import { usePayment } from '@/src/hooks/payments/usePayment';
import { useAmountInput } from '@/src/hooks/useAmountInput';
import { useWallet } from '@/src/hooks/useWallet';
import { formatInsufficientFunds } from '@/src/messages/commonMessages';
import type { StackScreenProps } from '../../navigation/stack';
import { StudentOutcome } from './student-outcome';

/** The receipt replaces the keypad within this route, so Back cannot return to a paid amount. */
export function PayAmountScreen({ navigation, route }: StackScreenProps<'PayAmount'>) {
  const { shopName } = route.params;
  const { isShort } = useWindowLayout();
  const wallet = useWallet();
  const lastUpdatedText = useLastUpdatedText(wallet.lastUpdatedAt);
  const input = useAmountInput();
  const payment = usePayment(route.params);
  const { amountCents } = input;
  const { result, unknownOutcome, isRunning } = payment;

  if (result) {
    const handleDone = () => navigation.popTo('Tabs', { screen: 'Home' });
    return (
      <Screen testID="receipt" footer={<Button label="Done" onPress={handleDone} />}>
        <StudentOutcome {...result} />
      </Screen>
    );
  }

  const header = (
    <NavigationHeader title={isShort ? `Pay ${shopName}` : 'Pay'} onBack={navigation.goBack} />
  );
  const failureBanner = (
    <PaymentFailureBanner
      errorMessage={payment.errorMessage}
      authenticationResult={payment.authenticationResult}
    />
  );

  if (unknownOutcome) {
    return (
      <Screen
        header={header}
        footer={
          <>
            {failureBanner}
            <Button
              label="Retry"
              icon="refresh"
              isLoading={isRunning}
              onPress={unknownOutcome.retry}
            />
            <Button
              label="Change amount"
              variant="secondary"
              isDisabled={isRunning}
              onPress={unknownOutcome.resolve}
            />
          </>
        }
      >
        <UnknownOutcome amountCents={amountCents} shopName={shopName} />
      </Screen>
    );
  }

  function handleKeyPress(key: KeypadKey) {
    payment.clearFailure();
    input.pressKey(key);
  }

  const balanceCents = wallet.data?.balanceCents;
  // The listener can report the debit before the response arrives.
  const fundsMessage = isRunning ? null : getFundsMessage(amountCents, balanceCents);

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={amountCents === 0 ? 'Enter an amount' : `Pay ${formatAmount(amountCents)}`}
          icon={amountCents === 0 ? undefined : 'finger-print'}
          isLoading={isRunning}
          isDisabled={amountCents === 0 || fundsMessage !== null}
          onPress={() => payment.payAmount(amountCents)}
        />
      }
    >
      {!isShort && <MerchantCard shopName={shopName} />}
      {!fundsMessage && failureBanner}
      <AmountEntry
        input={{ ...input, pressKey: handleKeyPress }}
        shortcut={{ label: 'Use full balance', amountCents: balanceCents ?? 0 }}
        errorMessage={fundsMessage}
        hint={lastUpdatedText ? `Balance ${lastUpdatedText}` : undefined}
        isDisabled={isRunning}
      />
    </Screen>
  );
}

function getFundsMessage(amountCents: number, balanceCents: number | undefined): string | null {
  if (balanceCents === undefined) return null;
  if (balanceCents === 0) return 'Your wallet is empty.';
  return amountCents > balanceCents ? formatInsufficientFunds(balanceCents) : null;
}
