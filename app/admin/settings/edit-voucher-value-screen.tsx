import { useEffect } from 'react';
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
import { useConfirmedMutation } from '@/src/hooks/data/useConfirmedMutation';
import { useAmountInput } from '@/src/hooks/useAmountInput';
import type { StackScreenProps } from '../../navigation/stack';

const RANGE_MESSAGE = `Enter ${formatAmount(MIN_VOUCHER_VALUE_CENTS)} to ${formatAmount(MAX_VOUCHER_VALUE_CENTS)}.`;

export function EditVoucherValueScreen({ navigation }: StackScreenProps<'EditVoucherValue'>) {
  const { voucherValueCents } = useCampus().settings;
  const input = useAmountInput();
  const { amountCents } = input;
  const { response, openConfirmation, sheetProps } = useConfirmedMutation('updateSettings', {
    voucherValueCents: amountCents,
  });
  const isValid = voucherValueCentsSchema.isValidSync(amountCents);
  const isUnchanged = amountCents === voucherValueCents;

  useEffect(() => {
    if (response) navigation.goBack();
  }, [response, navigation]);

  return (
    <Screen
      header={<NavigationHeader title="Voucher value" onBack={navigation.goBack} />}
      footer={
        <Button label="Continue" isDisabled={!isValid || isUnchanged} onPress={openConfirmation} />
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
        {...sheetProps}
        testID="voucher-value-confirmation"
        icon="ticket-outline"
        title="Change the voucher value?"
        message="It applies straight away. Vouchers already issued keep their value."
        confirmLabel={`Change to ${formatAmount(amountCents)}`}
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
