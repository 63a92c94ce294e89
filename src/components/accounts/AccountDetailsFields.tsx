import { useField } from 'formik';
import {
  REGISTRATION_ROLES,
  type AccountDetails,
  type RegistrationRole,
} from '@skaftin/domain/callables/accounts';
import type { GetFieldProps } from '@/src/hooks/forms/useFormFields';
import { FormField } from '../ui/FormField';
import { OptionCard } from '../ui/OptionCard';
import { OptionCardRow } from '../ui/OptionCardRow';
import { ROLE_ICONS, ROLE_LABELS } from './roleLabels';

/** The text fields of each role, in screen order. */
export const DETAIL_FIELD_NAMES: Record<RegistrationRole, string[]> = {
  student: ['fullName', 'studentNumber'],
  scanner: ['fullName'],
  merchant: ['fullName', 'shopName'],
};

interface AccountDetailsFieldsProps {
  getFieldProps: GetFieldProps;
}

export function getInitialDetails(draft: AccountDetails | null) {
  return {
    role: draft?.role ?? 'student',
    fullName: draft?.fullName ?? '',
    studentNumber: draft?.studentNumber ?? '',
    shopName: draft?.shopName ?? '',
  };
}

/** The fields of `accountDetailsSchema`, for an enclosing Formik form. */
export function AccountDetailsFields({ getFieldProps }: AccountDetailsFieldsProps) {
  const [{ value: selectedRole }, , { setValue: setRole }] = useField<RegistrationRole>('role');

  return (
    <>
      <OptionCardRow role="radiogroup" label="Account type">
        {REGISTRATION_ROLES.map((role) => (
          <OptionCard
            key={role}
            icon={ROLE_ICONS[role]}
            label={ROLE_LABELS[role]}
            isSelected={role === selectedRole}
            onPress={() => setRole(role)}
          />
        ))}
      </OptionCardRow>
      <FormField
        {...getFieldProps('fullName')}
        label="Full name"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
      />
      {selectedRole === 'student' && (
        <FormField
          {...getFieldProps('studentNumber')}
          label="Student number"
          icon="card-outline"
          placeholder="Optional"
          autoCapitalize="characters"
          autoComplete="off"
        />
      )}
      {selectedRole === 'merchant' && (
        <FormField
          {...getFieldProps('shopName')}
          label="Shop name"
          icon="storefront-outline"
          hint="Students see this name when they pay."
          autoCapitalize="words"
          autoComplete="organization"
        />
      )}
    </>
  );
}
