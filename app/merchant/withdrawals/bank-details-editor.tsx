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
  const { form, needsPassword, passwordError, clearPasswordError, errorMessage } =
    useBankDetailsForm(currentAccount, onSaved);
  const discardGuard = useDiscardGuard(form.dirty);

  const footer = (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button label="Save bank details" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {currentAccount && (
        <Banner message="Withdrawals you've already made still go to your old account." />
      )}
      <FormikProvider value={form}>
        <BankDetailsFields
          needsPassword={needsPassword}
          passwordError={passwordError}
          onPasswordChange={clearPasswordError}
        />
      </FormikProvider>
      <DiscardSheet {...discardGuard} />
    </Screen>
  );
}
