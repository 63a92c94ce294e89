import type { ReactNode } from 'react';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface FormActionsProps {
  submitLabel: string;
  isLoading: boolean;
  errorMessage: string | null;
  onSubmit: () => void;
  children?: ReactNode;
}

/** A form's footer. The error sits above the button, where the keyboard cannot hide it. */
export function FormActions({
  submitLabel,
  isLoading,
  errorMessage,
  onSubmit,
  children,
}: FormActionsProps) {
  return (
    <>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      <Button label={submitLabel} isLoading={isLoading} onPress={onSubmit} />
      {children}
    </>
  );
}
