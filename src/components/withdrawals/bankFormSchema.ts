import { string, type InferType } from 'yup';
import { bankDetailsSchema } from '@skaftin/domain/banks';

export function createBankFormSchema(needsPassword: boolean) {
  return bankDetailsSchema.shape({
    /** The picker's value: a listed bank's name, or the option that lets `bank` be typed. */
    bankOption: string().required('Choose your bank.'),
    password: needsPassword ? string().required('Enter your password.') : string().default(''),
  });
}

export type BankFormValues = InferType<ReturnType<typeof createBankFormSchema>>;
