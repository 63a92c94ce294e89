import { useFormikContext } from 'formik';
import { BANKS } from '@skaftin/domain/banks';
import type { GetFieldProps } from '@/src/hooks/forms/useFormFields';
import { FormField } from '../ui/FormField';
import { SelectField } from '../ui/SelectField';
import type { BankFormValues } from './bankFormSchema';

const OTHER_BANK_OPTION = 'other';
const BANK_OPTIONS = [
  ...BANKS.map(({ name }) => ({ value: name, label: name })),
  { value: OTHER_BANK_OPTION, label: 'Another bank' },
];

interface BankDetailsFieldsProps {
  needsPassword: boolean;
  getFieldProps: GetFieldProps;
}

export function BankDetailsFields({ needsPassword, getFieldProps }: BankDetailsFieldsProps) {
  const { values, errors, touched, setValues } = useFormikContext<BankFormValues>();

  function handleBankChange(bankOption: string) {
    if (bankOption === values.bankOption) return;
    const bank = BANKS.find(({ name }) => name === bankOption);
    setValues({
      ...values,
      bankOption,
      bank: bank?.name ?? '',
      branchCode: bank?.branchCode ?? '',
    });
  }

  return (
    <>
      <SelectField
        label="Bank"
        icon="business-outline"
        placeholder="Choose your bank"
        options={BANK_OPTIONS}
        value={values.bankOption}
        errorMessage={touched.bankOption ? errors.bankOption : null}
        onChange={handleBankChange}
      />
      {values.bankOption === OTHER_BANK_OPTION && (
        <FormField
          {...getFieldProps('bank')}
          label="Bank name"
          icon="create-outline"
          autoCapitalize="words"
          autoComplete="off"
        />
      )}
      <FormField
        {...getFieldProps('branchCode')}
        label="Branch code"
        icon="location-outline"
        keyboardType="number-pad"
        autoComplete="off"
      />
      <FormField
        {...getFieldProps('holder')}
        label="Account holder"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormField
        {...getFieldProps('accountNumber')}
        // Return must not save the number unchecked, because it is masked afterwards.
        {...(!needsPassword && { returnKeyType: 'done', onSubmitEditing: undefined })}
        label="Account number"
        icon="card-outline"
        hint="After you save, only the last four digits are shown."
        keyboardType="number-pad"
        autoComplete="off"
      />
      {needsPassword && (
        <FormField
          {...getFieldProps('password')}
          label="Your Skaftin password"
          icon="lock-closed-outline"
          hint="So that only you can change where your money goes."
          isPassword
          autoComplete="current-password"
        />
      )}
    </>
  );
}
