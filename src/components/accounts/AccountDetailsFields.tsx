import { useField } from 'formik';
import { useRef } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import {
  REGISTRATION_ROLES,
  type AccountDetails,
  type RegistrationRole,
} from '@skaftin/domain/callables/accounts';
import { FormField } from '../ui/FormField';
import { OptionCard } from '../ui/OptionCard';
import { OptionCardRow } from '../ui/OptionCardRow';
import { ROLE_ICONS, ROLE_LABELS } from './roleLabels';

/** The return key of the last field, which depends on the role. */
type AccountDetailsFieldsProps = Pick<TextInputProps, 'returnKeyType' | 'onSubmitEditing'>;

export function getInitialDetails(draft: AccountDetails | null) {
  return {
    role: draft?.role ?? 'student',
    fullName: draft?.fullName ?? '',
    studentNumber: draft?.studentNumber ?? '',
    shopName: draft?.shopName ?? '',
  };
}

/** The fields of `accountDetailsSchema`, for an enclosing Formik form. */
export function AccountDetailsFields(lastFieldProps: AccountDetailsFieldsProps) {
  const [{ value: selectedRole }, , { setValue: setRole }] = useField<RegistrationRole>('role');
  const roleFieldRef = useRef<TextInput>(null);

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
        name="fullName"
        label="Full name"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
        submitBehavior="submit"
        returnKeyType="next"
        onSubmitEditing={() => roleFieldRef.current?.focus()}
        {...(selectedRole === 'scanner' && lastFieldProps)}
      />
      {selectedRole === 'student' && (
        <FormField
          ref={roleFieldRef}
          name="studentNumber"
          label="Student number"
          icon="card-outline"
          autoCapitalize="characters"
          autoComplete="off"
          submitBehavior="submit"
          {...lastFieldProps}
        />
      )}
      {selectedRole === 'merchant' && (
        <FormField
          ref={roleFieldRef}
          name="shopName"
          label="Shop name"
          icon="storefront-outline"
          hint="Students see this name when they pay."
          autoCapitalize="words"
          autoComplete="organization"
          submitBehavior="submit"
          {...lastFieldProps}
        />
      )}
    </>
  );
}
