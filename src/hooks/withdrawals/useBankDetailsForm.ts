import { useFormik } from 'formik';
import { bankDetailsSchema } from '@skaftin/domain/banks';
import type { BankAccount } from '@skaftin/domain/withdrawals';
import {
  createBankFormSchema,
  type BankFormValues,
} from '@/src/components/withdrawals/bankFormSchema';
import { useServices } from '@/src/contexts/ServicesContext';
import { useAsyncAction } from '../data/useAsyncAction';
import { useCallableMutation } from '../data/useCallableMutation';
import { useFormFields } from '../forms/useFormFields';

const ACCOUNT_FIELD_NAMES = ['bank', 'branchCode', 'holder', 'accountNumber'];

/** Replacing `currentAccount` needs the password, because the server requires a recent sign-in. */
export function useBankDetailsForm(currentAccount: BankAccount | null, onSaved: () => void) {
  const { auth, haptics } = useServices();
  const reauthentication = useAsyncAction((password: string) => auth.reauthenticate(password));
  const mutation = useCallableMutation('saveBankAccount');
  const needsPassword = currentAccount !== null;

  async function handleSubmit(values: BankFormValues) {
    mutation.clearError();
    if (needsPassword && !(await reauthentication.run(values.password)).isSuccess) return;
    const result = await mutation.run(bankDetailsSchema.cast(values, { stripUnknown: true }));
    haptics.playHaptic(result.isSuccess ? 'success' : 'error');
    if (result.isSuccess) onSaved();
  }

  const form = useFormik<BankFormValues>({
    initialValues: {
      bankOption: '',
      bank: '',
      branchCode: '',
      holder: currentAccount?.holder ?? '',
      accountNumber: '',
      password: '',
    },
    validationSchema: createBankFormSchema(needsPassword),
    onSubmit: handleSubmit,
  });

  const fieldNames = needsPassword ? [...ACCOUNT_FIELD_NAMES, 'password'] : ACCOUNT_FIELD_NAMES;
  const submission = reauthentication.errorMessage === null ? mutation : reauthentication;
  return { form, needsPassword, ...useFormFields(form, fieldNames, submission) };
}
