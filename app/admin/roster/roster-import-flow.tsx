import type { RosterPreview } from '@skaftin/domain/callables/roster';
import { ImportProgress } from '@/src/components/roster/ImportProgress';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { useRosterImport } from '@/src/hooks/roster/useRosterImport';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { RosterPreviewStep } from './roster-preview-step';
import { RosterResultStep } from './roster-result-step';

interface RosterImportFlowProps {
  fileName: string;
  preview: RosterPreview;
  onChooseFile: () => void;
  onClose: () => void;
}

/** The steps after a file has been read: preview, progress and result. */
export function RosterImportFlow({ preview, onChooseFile, ...stepProps }: RosterImportFlowProps) {
  const { categories } = preview;
  const rosterImport = useRosterImport(preview);
  const { hasStarted, isComplete, result, isRunning, errorMessage } = rosterImport;
  const guard = useDiscardGuard(isRunning);

  if (!hasStarted) {
    return (
      <RosterPreviewStep
        {...stepProps}
        categories={categories}
        onImport={rosterImport.start}
        onChooseFile={onChooseFile}
      />
    );
  }
  if (isComplete) {
    return (
      <RosterResultStep {...stepProps} result={result} invalidCount={categories.invalid.count} />
    );
  }

  const footer = errorMessage && (
    <>
      <Banner tone="error" message={errorMessage} />
      {rosterImport.isExpired ? (
        <Button label="Choose a file" onPress={onChooseFile} />
      ) : (
        <Button label="Continue importing" onPress={rosterImport.resume} />
      )}
    </>
  );
  return (
    <Screen
      isCentered
      header={<NavigationHeader title="Import roster" onBack={stepProps.onClose} />}
      footer={footer}
    >
      <ImportProgress
        result={result}
        totalCount={rosterImport.studentCount}
        isPaused={errorMessage !== null}
      />
      <ConfirmationSheet
        isVisible={guard.isVisible}
        isDestructive
        icon="stop-circle-outline"
        title="Stop importing?"
        message="The students saved so far stay saved. Import the same file again to finish."
        confirmLabel="Stop"
        cancelLabel="Keep importing"
        onConfirm={guard.onDiscard}
        onCancel={guard.onCancel}
      />
    </Screen>
  );
}
