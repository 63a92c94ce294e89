import { FormikProvider, useFormik } from 'formik';
import { lazy, object } from 'yup';
import { formatBankAccount } from '@skaftin/domain/banks';
import { failureReasonSchema, payoutReferenceSchema } from '@skaftin/domain/callables/withdrawals';
import { formatAmount } from '@skaftin/domain/money';
import type { Withdrawal } from '@skaftin/domain/withdrawals';
import { SubmitButton } from '../forms/SubmitButton';
import { BottomSheet } from '../ui/BottomSheet';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SettlementFields, type SettlementStatus } from './SettlementFields';

/** `reference` applies when `status` is `paid`, and `reason` when it is `failed`. */
export interface SettlementValues {
  status: SettlementStatus;
  reference: string;
  reason: string;
}

const formSchema = lazy(({ status }: SettlementValues) =>
  status === 'paid'
    ? object({ reference: payoutReferenceSchema })
    : object({ reason: failureReasonSchema }),
);

interface SettlementSheetProps {
  isVisible: boolean;
  /** Must be `processing`: only then are its `holder` and `accountLast4` certain to be set. */
  withdrawal: Withdrawal;
  isLoading: boolean;
  errorMessage: string | null;
  onSubmit: (values: SettlementValues) => Promise<void>;
  onClose: () => void;
}

/** Keeps typed text while closed, so its `key` must be the withdrawal's id. */
export function SettlementSheet({
  isVisible,
  withdrawal: { shopName, amountCents, bankAccount },
  isLoading,
  errorMessage,
  onSubmit,
  onClose,
}: SettlementSheetProps) {
  const form = useFormik<SettlementValues>({
    initialValues: { status: 'paid', reference: '', reason: '' },
    validationSchema: formSchema,
    onSubmit: (values) => onSubmit({ ...values, ...formSchema.cast(values) }),
  });
  const { status } = form.values;

  const footer = (
    <SubmitButton
      label={`Mark as ${status}`}
      variant={status === 'paid' ? 'primary' : 'destructive'}
      isLoading={isLoading}
      errorMessage={errorMessage}
      onPress={form.submitForm}
    />
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={`${formatAmount(amountCents)} to ${shopName}`}
      isDismissible={!isLoading}
      footer={footer}
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          icon="business-outline"
          title={formatBankAccount(bankAccount)}
          caption={`${bankAccount.holder} · Branch ${bankAccount.branchCode}`}
        />
      </ListGroup>
      <FormikProvider value={form}>
        <SettlementFields amountCents={amountCents} isDisabled={isLoading} />
      </FormikProvider>
    </BottomSheet>
  );
}
