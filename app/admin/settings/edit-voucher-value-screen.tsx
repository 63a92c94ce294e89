import { useState } from 'react';
import { voucherValueCentsSchema } from '@skaftin/domain/callables/settings';
import { MAX_VOUCHER_VALUE_CENTS, MIN_VOUCHER_VALUE_CENTS } from '@skaftin/domain/campus';
import { formatAmount } from '@skaftin/domain/money';
import { Button } from '@/src/components/ui/Button';
import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';
import { DetailList } from '@/src/components/ui/DetailList';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { ListRow } from '@/src/components/ui/ListRow';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { AmountEntry } from '@/src/components/wallet/AmountEntry';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCallableMutation } from '@/src/hooks/data/useCallableMutation';
import { useCloseOnSuccess } from '@/src/hooks/settings/useCloseOnSuccess';
import { useAmountInput } from '@/src/hooks/useAmountInput';
import type { StackScreenProps } from '../../navigation/stack';

const RANGE_MESSAGE = `Enter ${formatAmount(MIN_VOUCHER_VALUE_CENTS)} to ${formatAmount(MAX_VOUCHER_VALUE_CENTS)}.`;

export function EditVoucherValueScreen({ navigation }: StackScreenProps<'EditVoucherValue'>) {
  const { voucherValueCents } = useCampus().settings;
  const input = useAmountInput();
  const updateSettings = useCallableMutation('updateSettings');
  const { isClosing, closeOnSuccess } = useCloseOnSuccess();
  const [isConfirming, setIsConfirming] = useState(false);

  const { amountCents } = input;
  const isValid = voucherValueCentsSchema.isValidSync(amountCents);
  const isUnchanged = amountCents === voucherValueCents;

  function handleContinue() {
    updateSettings.clearError();
    setIsConfirming(true);
  }

  return (
    <Screen
      header={<NavigationHeader title="Voucher value" onBack={navigation.goBack} />}
      footer={
        <Button label="Continue" isDisabled={!isValid || isUnchanged} onPress={handleContinue} />
      }
    >
      <ListGroup>
        <ListRow title="Current value" value={formatAmount(voucherValueCents)} />
      </ListGroup>
      <AmountEntry
        input={input}
        hint={isUnchanged ? "That's the current value." : RANGE_MESSAGE}
        errorMessage={amountCents > 0 && !isValid ? RANGE_MESSAGE : null}
      />
      <ConfirmationSheet
        isVisible={isConfirming && !isClosing}
        icon="ticket-outline"
        title="Change the voucher value?"
        message="It applies straight away. Vouchers already issued keep their value."
        confirmLabel={`Change to ${formatAmount(amountCents)}`}
        isLoading={updateSettings.isRunning}
        errorMessage={updateSettings.errorMessage}
        onConfirm={() => closeOnSuccess(updateSettings.run({ voucherValueCents: amountCents }))}
        onCancel={() => setIsConfirming(false)}
      >
        <DetailList
          items={[
            { label: 'Old value', value: formatAmount(voucherValueCents) },
            { label: 'New value', value: formatAmount(amountCents), valueColor: 'accent' },
          ]}
        />
      </ConfirmationSheet>
    </Screen>
  );
}
