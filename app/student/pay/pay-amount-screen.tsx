import { formatAmount } from '@skaftin/domain/money';
import { MerchantCard } from '@/src/components/payments/MerchantCard';
import { getPaymentFailure } from '@/src/components/payments/paymentFailure';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { useWindowLayout } from '@/src/components/ui/useWindowLayout';
import { AmountEntry } from '@/src/components/wallet/AmountEntry';
import { UnknownOutcome } from '@/src/components/wallet/UnknownOutcome';
import { useLastUpdatedText } from '@/src/hooks/campus/useLastUpdatedText';
import { usePayment } from '@/src/hooks/payments/usePayment';
import { useAmountInput } from '@/src/hooks/useAmountInput';
import { useWallet } from '@/src/hooks/useWallet';
import { formatInsufficientFunds } from '@/src/messages/commonMessages';
import { getUnknownPaymentText } from '@/src/messages/paymentMessages';
import type { StackScreenProps } from '../../navigation/stack';
import { PaymentReceipt } from './payment-receipt';

/** The receipt replaces the keypad within this route, so Back cannot return to a paid amount. */
export function PayAmountScreen({ navigation, route }: StackScreenProps<'PayAmount'>) {
  const { shopName } = route.params;
  const { isShort } = useWindowLayout();
  const wallet = useWallet();
  const lastUpdatedText = useLastUpdatedText(wallet.lastUpdatedAt);
  const payment = usePayment(route.params);
  const input = useAmountInput(payment.clearFailure);
  const { amountCents } = input;
  const { result, unknownOutcome, isRunning } = payment;

  if (result) return <PaymentReceipt result={result} navigation={navigation} />;

  const header = (
    <NavigationHeader title={isShort ? `Pay ${shopName}` : 'Pay'} onBack={navigation.goBack} />
  );

  if (unknownOutcome) {
    return (
      <UnknownOutcome
        header={header}
        amountCents={amountCents}
        text={getUnknownPaymentText(shopName)}
        errorMessage={payment.errorMessage}
        isRunning={isRunning}
        onRetry={unknownOutcome.retry}
        onChangeAmount={unknownOutcome.resolve}
      />
    );
  }

  const failure = getPaymentFailure(payment.errorMessage, payment.authenticationResult);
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
      <AmountEntry
        input={input}
        shortcut={{ label: 'Use full balance', amountCents: balanceCents ?? 0 }}
        errorMessage={fundsMessage}
        banner={failure && <Banner {...failure} />}
        hint={lastUpdatedText ? `Balance ${lastUpdatedText}` : undefined}
        isDisabled={isRunning}
      />
    </Screen>
  );
}

function getFundsMessage(amountCents: number, balanceCents: number | undefined): string | null {
  if (balanceCents === undefined) return null;
  return balanceCents === 0 || amountCents > balanceCents
    ? formatInsufficientFunds(balanceCents)
    : null;
}
