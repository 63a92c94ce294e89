import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import type { BankAccount } from '@skaftin/domain/withdrawals';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { DiscardSheet } from '@/src/components/ui/DiscardSheet';
import { Screen } from '@/src/components/ui/Screen';
import { BankDetailsFields } from '@/src/components/withdrawals/BankDetailsFields';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useBankDetailsForm } from '@/src/hooks/withdrawals/useBankDetailsForm';

interface BankDetailsEditorProps {
  header: ReactNode;
  currentAccount: BankAccount | null;
  onSaved: () => void;
}

export function BankDetailsEditor({ header, currentAccount, onSaved }: BankDetailsEditorProps) {
  const { form, needsPassword, getFieldProps, formErrorMessage } = useBankDetailsForm(
    currentAccount,
    onSaved,
  );
  const discardGuard = useDiscardGuard(form.dirty);

  const footer = (
    <>
      {formErrorMessage && <Banner tone="error" message={formErrorMessage} />}
      <Button label="Save bank details" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {currentAccount && (
        <Banner message="Withdrawals you've already made still go to your old account." />
      )}
      <FormikProvider value={form}>
        <BankDetailsFields needsPassword={needsPassword} getFieldProps={getFieldProps} />
      </FormikProvider>
      <DiscardSheet {...discardGuard} />
    </Screen>
  );
}
