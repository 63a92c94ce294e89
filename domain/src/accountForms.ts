import { lazy, object } from 'yup';
import { accountDetailsSchema, newPasswordSchema, passwordSchema } from './callables/accounts';
import { emailSchema, studentNumberSchema } from './fieldSchemas';

export const registrationFormSchema = accountDetailsSchema.shape({
  email: emailSchema,
  password: newPasswordSchema,
});

export const signInFormSchema = object({
  identifier: lazy((identifier = '') =>
    isEmailIdentifier(identifier)
      ? emailSchema
      : studentNumberSchema.required('Enter your student number or email.'),
  ),
  password: passwordSchema,
});

export function isEmailIdentifier(identifier: string): boolean {
  return identifier.includes('@');
}
