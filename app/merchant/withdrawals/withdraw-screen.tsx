import { formatBankAccount } from '@skaftin/domain/banks';
import { formatAmount } from '@skaftin/domain/money';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';
import { DetailList } from '@/src/components/ui/DetailList';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { ListRow } from '@/src/components/ui/ListRow';
import { ListSkeleton } from '@/src/components/ui/ListSkeleton';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { useWindowLayout } from '@/src/components/ui/useWindowLayout';
import { AmountEntry } from '@/src/components/wallet/AmountEntry';
import { UnknownOutcome } from '@/src/components/wallet/UnknownOutcome';
import { WithdrawalResult } from '@/src/components/withdrawals/WithdrawalResult';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { useBankAccount } from '@/src/hooks/withdrawals/useBankAccount';
import { useWithdrawalRequest } from '@/src/hooks/withdrawals/useWithdrawalRequest';
import { UNKNOWN_WITHDRAWAL_TEXT, withdrawalMessages } from '@/src/messages/withdrawalMessages';
import type { StackScreenProps } from '../../navigation/stack';

export function WithdrawScreen({ navigation }: StackScreenProps<'Withdraw'>) {
  const bankAccountQuery = useBankAccount();
  const request = useWithdrawalRequest();
  const { warningMessage, unknownOutcomeProps } = request;
  const isOnline = useIsOnline();
  const { isShort } = useWindowLayout();
  const bankAccount = bankAccountQuery.data;
  const amountText = formatAmount(request.input.amountCents);
  const openBankDetails = () => navigation.navigate('BankDetails');

  const header = (
    <NavigationHeader
      title="Withdraw"
      onBack={navigation.goBack}
      action={{
        icon: 'time-outline',
        label: 'Your withdrawals',
        onPress: () => navigation.navigate('Withdrawals', undefined, { pop: true }),
      }}
    />
  );

  if (!bankAccount) {
    return (
      <Screen header={header}>
        <QueryState query={bankAccountQuery} skeleton={<ListSkeleton rowCount={1} />}>
          {() => (
            <EmptyState
              icon="business-outline"
              title="Where should we pay you?"
              message={withdrawalMessages.no_bank_account}
              action={{ label: 'Add bank details', variant: 'primary', onPress: openBankDetails }}
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  if (request.receipt) {
    return (
      <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
        <WithdrawalResult
          receipt={request.receipt}
          bankAccount={bankAccount}
          withdrawal={request.withdrawal}
        />
      </Screen>
    );
  }

  if (unknownOutcomeProps) {
    return (
      <UnknownOutcome header={header} text={UNKNOWN_WITHDRAWAL_TEXT} {...unknownOutcomeProps} />
    );
  }

  const footer = (
    <Button
      label={request.input.amountCents === 0 ? 'Enter an amount' : `Withdraw ${amountText}`}
      isDisabled={!request.isAmountValid}
      onPress={request.submitAmount}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      {!isShort && (
        <ListGroup>
          <ListRow
            icon="business-outline"
            title={formatBankAccount(bankAccount)}
            caption={bankAccount.holder}
            onPress={openBankDetails}
          />
        </ListGroup>
      )}
      <AmountEntry
        input={request.input}
        errorMessage={request.amountError}
        banner={
          warningMessage ? (
            <Banner tone="warning" message={warningMessage} />
          ) : (
            !isOnline && <OfflineBanner />
          )
        }
        hint={withdrawalMessages.below_minimum_withdrawal}
        shortcut={{ label: 'Use full balance', amountCents: request.balanceCents ?? 0 }}
      />
      <ConfirmationSheet
        {...request.sheetProps}
        icon="cash-outline"
        title={`Withdraw ${amountText}?`}
        message="The money leaves your wallet straight away. You can't undo this."
        confirmLabel="Confirm withdrawal"
      >
        <DetailList
          items={[
            { label: 'To', value: formatBankAccount(bankAccount) },
            { label: 'Account holder', value: bankAccount.holder },
          ]}
        />
      </ConfirmationSheet>
    </Screen>
  );
}
