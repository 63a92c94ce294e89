import { FormikProvider, useFormik } from 'formik';
import { lazy, object } from 'yup';
import { failureReasonSchema, payoutReferenceSchema } from '@skaftin/domain/callables/withdrawals';
import { formatAmount } from '@skaftin/domain/money';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { OptionCard } from '../ui/OptionCard';
import { OptionCardRow } from '../ui/OptionCardRow';

export type SettlementInput =
  { status: 'paid'; reference: string } | { status: 'failed'; reason: string };

interface FormValues {
  status: SettlementInput['status'];
  reference: string;
  reason: string;
}

const formSchema = lazy(({ status }: FormValues) =>
  status === 'paid'
    ? object({ reference: payoutReferenceSchema })
    : object({ reason: failureReasonSchema }),
);

export interface SettlementFormProps {
  amountCents: number;
  isLoading: boolean;
  errorMessage: string | null;
  onSubmit: (input: SettlementInput) => Promise<void>;
}

export function SettlementForm({
  amountCents,
  isLoading,
  errorMessage,
  onSubmit,
}: SettlementFormProps) {
  const form = useFormik<FormValues>({
    initialValues: { status: 'paid', reference: '', reason: '' },
    validationSchema: formSchema,
    onSubmit: ({ status, reference, reason }) =>
      onSubmit(
        status === 'paid'
          ? { status, reference: payoutReferenceSchema.cast(reference) }
          : { status, reason: failureReasonSchema.cast(reason) },
      ),
  });
  const isPaid = form.values.status === 'paid';
  const fieldProps = isPaid
    ? {
        name: 'reference',
        label: 'Bank reference',
        hint: "The shop sees this reference. You can't undo this.",
      }
    : {
        name: 'reason',
        label: 'Reason',
        hint: `The shop sees this reason and gets ${formatAmount(amountCents)} back in its wallet. You can't undo this.`,
      };

  return (
    <FormikProvider value={form}>
      <OptionCardRow role="radiogroup" label="What the bank did">
        <OptionCard
          icon="checkmark-circle-outline"
          label="Paid"
          isSelected={isPaid}
          isDisabled={isLoading}
          onPress={() => form.setFieldValue('status', 'paid')}
        />
        <OptionCard
          icon="close-circle-outline"
          label="Failed"
          isSelected={!isPaid}
          isDisabled={isLoading}
          onPress={() => form.setFieldValue('status', 'failed')}
        />
      </OptionCardRow>
      <FormField
        key={fieldProps.name}
        {...fieldProps}
        icon="create-outline"
        autoCapitalize={isPaid ? 'characters' : 'sentences'}
        autoComplete="off"
        returnKeyType="done"
      />
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button
        label={isPaid ? 'Mark as paid' : 'Mark as failed'}
        variant={isPaid ? 'primary' : 'destructive'}
        isLoading={isLoading}
        onPress={form.submitForm}
      />
    </FormikProvider>
  );
}
