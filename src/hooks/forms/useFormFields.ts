import { useEffect, useEffectEvent, useState } from 'react';
import type { TextInput } from 'react-native';
import type { RefusalError } from '@skaftin/domain/refusals';

interface Form {
  errors: object;
  submitCount: number;
  isSubmitting: boolean;
  submitForm(): void;
}

/** The state of the `useAsyncAction` that a form runs. */
export interface Submission {
  isRunning: boolean;
  errorMessage: string | null;
  refusal: RefusalError | null;
  clearError(): void;
}

export type GetFieldProps = ReturnType<typeof useFormFields>['getFieldProps'];

/**
 * Connects the text fields of a Formik form, listed in screen order in `fieldNames`. Return moves
 * to the next field, and a refusal appears beside the field that it names.
 */
export function useFormFields(form: Form, fieldNames: string[], submission: Submission) {
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const refusedName = fieldNames.find((name) => name === submission.refusal?.details.field);

  // Focus scrolls the field into view, where a small phone would otherwise hide its error.
  const focusFirstError = useEffectEvent(() => {
    const invalidName = fieldNames.find((name) => name in form.errors) ?? refusedName;
    if (invalidName) inputs.get(invalidName)?.focus();
  });
  const { submitCount, isSubmitting } = form;
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusFirstError();
  }, [submitCount, isSubmitting]);

  function getFieldProps(name: string) {
    const nextName = fieldNames[fieldNames.indexOf(name) + 1];
    return {
      name,
      ref: (input: TextInput | null) => void inputs.set(name, input),
      errorMessage: name === refusedName ? submission.errorMessage : null,
      returnKeyType: nextName ? 'next' : 'go',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => (nextName ? inputs.get(nextName)?.focus() : form.submitForm()),
      onChangeText() {
        if (!refusedName || name === refusedName) submission.clearError();
      },
    } as const;
  }

  return { getFieldProps, formErrorMessage: refusedName ? null : submission.errorMessage };
}
