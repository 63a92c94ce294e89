import { Banner } from '../ui/Banner';
import { Button, type ButtonProps } from '../ui/Button';

interface SubmitButtonProps extends ButtonProps {
  errorMessage: string | null;
}

/** The error sits above the button, where the keyboard cannot hide it. */
export function SubmitButton({ errorMessage, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      <Button {...buttonProps} />
    </>
  );
}
