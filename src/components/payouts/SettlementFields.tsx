import { useField } from 'formik';
import { formatAmount } from '@skaftin/domain/money';
import { FormField } from '../ui/FormField';
import { OptionCard } from '../ui/OptionCard';
import { OptionCardRow } from '../ui/OptionCardRow';

export type SettlementStatus = 'paid' | 'failed';

interface SettlementFieldsProps {
  amountCents: number;
  isDisabled: boolean;
}

export function SettlementFields({ amountCents, isDisabled }: SettlementFieldsProps) {
  const [{ value: status }, , { setValue: setStatus }] = useField<SettlementStatus>('status');
  const isPaid = status === 'paid';
  const consequence = isPaid
    ? 'The shop sees this reference.'
    : `The shop sees this reason and gets ${formatAmount(amountCents)} back.`;

  return (
    <>
      <OptionCardRow role="radiogroup" label="What the bank did">
        <OptionCard
          icon="checkmark-circle-outline"
          label="Paid"
          isSelected={isPaid}
          isDisabled={isDisabled}
          onPress={() => setStatus('paid')}
        />
        <OptionCard
          icon="close-circle-outline"
          label="Failed"
          isSelected={!isPaid}
          isDisabled={isDisabled}
          onPress={() => setStatus('failed')}
        />
      </OptionCardRow>
      <FormField
        key={status}
        name={isPaid ? 'reference' : 'reason'}
        label={isPaid ? 'Bank reference' : 'Reason'}
        hint={`${consequence} You can't undo this.`}
        icon="create-outline"
        autoCapitalize={isPaid ? 'characters' : 'sentences'}
        autoComplete="off"
        returnKeyType="done"
      />
    </>
  );
}
