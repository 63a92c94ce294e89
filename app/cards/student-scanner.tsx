import { useState } from 'react';
import type { CardIdentifier } from '@skaftin/domain/studentIdentifier';
import { CodeScanner, type CodeScannerProps } from '@/src/components/camera/CodeScanner';
import { StudentNumberSheet } from '@/src/components/cards/StudentNumberSheet';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { Banner, type BannerProps } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { useCodeScanner } from '@/src/hooks/useCodeScanner';

interface StudentScannerProps extends Pick<
  CodeScannerProps,
  'codeKind' | 'title' | 'hint' | 'onClose'
> {
  /** The state of the call that `onSubmit` starts. */
  request: { isRunning: boolean; errorMessage: string | null; clearError(): void };
  errorAction?: BannerProps['action'];
  submitLabel: string;
  /** Resolves to whether the call succeeded. */
  onSubmit: (student: CardIdentifier) => Promise<boolean>;
}

/** A whole screen that identifies a student by a scan or a typed student number. */
export function StudentScanner({
  request,
  errorAction,
  submitLabel,
  onSubmit,
  ...scannerProps
}: StudentScannerProps) {
  const { isRunning, errorMessage } = request;
  const isOnline = useIsOnline();
  const [isTyping, setIsTyping] = useState(false);
  const scanner = useCodeScanner({
    onScan: (text) => onSubmit({ method: 'card', text }),
    isPaused: isRunning || isTyping,
  });

  async function handleNumberSubmit(text: string) {
    if (await onSubmit({ method: 'studentNumber', text })) setIsTyping(false);
  }

  function handleTypingChange(nextIsTyping: boolean) {
    request.clearError();
    setIsTyping(nextIsTyping);
  }

  return (
    <>
      <CodeScanner
        {...scannerProps}
        scanner={scanner}
        isBusy={isRunning}
        banner={
          errorMessage && !isTyping ? (
            <Banner tone="error" message={errorMessage} action={errorAction} />
          ) : (
            !isOnline && <OfflineBanner />
          )
        }
        footer={
          <Button
            label="Type student number"
            icon="keypad-outline"
            variant="secondary"
            isDisabled={isRunning}
            onPress={() => handleTypingChange(true)}
          />
        }
      />
      <StudentNumberSheet
        isVisible={isTyping}
        submitLabel={submitLabel}
        isLoading={isRunning}
        errorMessage={errorMessage}
        onEdit={request.clearError}
        onSubmit={handleNumberSubmit}
        onClose={() => handleTypingChange(false)}
      />
    </>
  );
}
