import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { object } from 'yup';
import { mustWithdrawBeforeDeletion } from '@skaftin/domain/accountDeletion';
import { passwordSchema } from '@skaftin/domain/callables/accounts';
import { formatAmount } from '@skaftin/domain/money';
import { DeletionSummary } from '@/src/components/accounts/DeletionSummary';
import { Button } from '@/src/components/ui/Button';
import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';
import { FormField } from '@/src/components/ui/FormField';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { useAccountDeletion } from '@/src/hooks/accounts/useAccountDeletion';
import { useUser } from '@/src/hooks/session/useUser';
import { useWallet } from '@/src/hooks/useWallet';
import { getRefusalMessage } from '@/src/messages/errorMessages';
import type { StackScreenProps } from '../navigation/stack';

const formSchema = object({ password: passwordSchema });

export function DeleteAccountScreen({ navigation }: StackScreenProps<'DeleteAccount'>) {
  const { role } = useUser();
  const wallet = useWallet();
  const deletion = useAccountDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const [confirmationCents, setConfirmationCents] = useState(0);
  const balanceCents = wallet.data?.balanceCents ?? 0;
  const mustWithdraw = mustWithdrawBeforeDeletion(role, balanceCents);
  const canDelete = wallet.data !== undefined && !mustWithdraw;
  const isPasswordWrong = deletion.refusal?.code === 'wrong_password';
  // The amount in an open sheet changes only together with the refusal that explains the change.
  const forfeitCents = deletion.refusal?.details.balanceCents ?? confirmationCents;

  const form = useFormik({
    initialValues: { password: '' },
    validationSchema: formSchema,
    async onSubmit() {
      Keyboard.dismiss();
      deletion.clearError();
      setConfirmationCents(balanceCents);
      setIsConfirming(true);
    },
  });

  function handleConfirm() {
    setConfirmationCents(forfeitCents);
    deletion.run(form.values.password, forfeitCents);
  }

  function handleCancel() {
    setIsConfirming(false);
    deletion.clearError();
  }

  return (
    <Screen
      header={<NavigationHeader title="Delete account" onBack={navigation.goBack} />}
      footer={
        <FormikProvider value={form}>
          {!mustWithdraw && (
            <FormField
              name="password"
              label="Your password"
              icon="lock-closed-outline"
              errorMessage={isPasswordWrong ? deletion.errorMessage : null}
              isPassword
              autoComplete="current-password"
              returnKeyType="done"
              onChangeText={handleCancel}
              onSubmitEditing={canDelete ? form.submitForm : undefined}
            />
          )}
          <Button
            label="Delete my account"
            variant="destructive"
            isDisabled={!canDelete}
            disabledReason={
              mustWithdraw ? getRefusalMessage('balance_withdrawable', { balanceCents }) : null
            }
            onPress={form.submitForm}
          />
        </FormikProvider>
      }
    >
      <QueryState query={wallet}>
        {() => <DeletionSummary role={role} balanceCents={balanceCents} />}
      </QueryState>
      <ConfirmationSheet
        isVisible={isConfirming && !isPasswordWrong}
        icon="trash-outline"
        title="Delete your account?"
        message={formatConsequence(forfeitCents)}
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        isDestructive
        isLoading={deletion.isRunning}
        errorMessage={deletion.errorMessage}
        onConfirm={handleConfirm}
        onCancel={handleCancel}
      />
    </Screen>
  );
}

function formatConsequence(forfeitCents: number): string {
  return forfeitCents > 0
    ? `You'll lose the ${formatAmount(forfeitCents)} in your wallet. This can't be undone.`
    : "This can't be undone.";
}
