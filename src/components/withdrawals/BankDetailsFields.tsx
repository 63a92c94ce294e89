import { useFormikContext } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { BANKS } from '@skaftin/domain/banks';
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
  passwordError: string | null;
  onPasswordChange: () => void;
}

export function BankDetailsFields({
  needsPassword,
  passwordError,
  onPasswordChange,
}: BankDetailsFieldsProps) {
  const { values, errors, touched, setValues, submitForm } = useFormikContext<BankFormValues>();
  const branchCodeRef = useRef<TextInput>(null);
  const holderRef = useRef<TextInput>(null);
  const accountNumberRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);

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
          name="bank"
          label="Bank name"
          icon="create-outline"
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => branchCodeRef.current?.focus()}
        />
      )}
      <FormField
        ref={branchCodeRef}
        name="branchCode"
        label="Branch code"
        icon="location-outline"
        keyboardType="number-pad"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => holderRef.current?.focus()}
      />
      <FormField
        ref={holderRef}
        name="holder"
        label="Account holder"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => accountNumberRef.current?.focus()}
      />
      <FormField
        ref={accountNumberRef}
        name="accountNumber"
        label="Account number"
        icon="card-outline"
        hint="After you save, only the last four digits are shown."
        keyboardType="number-pad"
        autoComplete="off"
        returnKeyType={needsPassword ? 'next' : 'done'}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      {needsPassword && (
        <FormField
          ref={passwordRef}
          name="password"
          label="Your Skaftin password"
          icon="lock-closed-outline"
          hint="So that only you can change where your money goes."
          isPassword
          autoComplete="current-password"
          returnKeyType="done"
          errorMessage={passwordError}
          onChangeText={onPasswordChange}
          onSubmitEditing={submitForm}
        />
      )}
    </>
  );
}
