import { object, string, type InferType } from 'yup';
import { createTextSchema } from './fieldSchemas';

/** South African banks and their universal branch codes. */
export const BANKS = [
  { name: 'Absa', branchCode: '632005' },
  { name: 'African Bank', branchCode: '430000' },
  { name: 'Capitec', branchCode: '470010' },
  { name: 'Discovery Bank', branchCode: '679000' },
  { name: 'FNB', branchCode: '250655' },
  { name: 'Investec', branchCode: '580105' },
  { name: 'Nedbank', branchCode: '198765' },
  { name: 'Standard Bank', branchCode: '051001' },
  { name: 'TymeBank', branchCode: '678910' },
] as const;

/** A string, so that leading zeros survive. Casting removes whitespace. */
const digitsSchema = string().transform((text: string) => text.replace(/\s/g, ''));

export const bankDetailsFields = {
  holder: createTextSchema("Enter the account holder's name.", 80),
  bank: createTextSchema("Enter your bank's name.", 40),
  branchCode: digitsSchema.required('Enter the branch code.').matches(/^\d{6}$/, {
    message: 'A branch code has 6 digits.',
    excludeEmptyString: true,
  }),
  accountNumber: digitsSchema.required('Enter the account number.').matches(/^\d{7,16}$/, {
    message: 'An account number has 7 to 16 digits.',
    excludeEmptyString: true,
  }),
};

export const bankDetailsSchema = object(bankDetailsFields);

export type BankDetails = InferType<typeof bankDetailsSchema>;

/** Returns `•••• 7890`. */
export function formatMaskedNumber(accountLast4: string): string {
  return `••••\u00A0${accountLast4}`;
}

/** Returns `Capitec •••• 7890`. */
export function formatBankAccount(account: { bank: string; accountLast4: string }): string {
  return `${account.bank} ${formatMaskedNumber(account.accountLast4)}`;
}
