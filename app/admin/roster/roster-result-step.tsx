import type { RosterImportResult } from '@skaftin/domain/callables/roster';
import { ImportResult } from '@/src/components/roster/ImportResult';
import { PreviewItemList } from '@/src/components/roster/PreviewItemList';
import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { SectionTitle } from '@/src/components/ui/SectionTitle';

interface RosterResultStepProps {
  fileName: string;
  result: RosterImportResult;
  invalidCount: number;
  onClose: () => void;
}

export function RosterResultStep({ onClose, ...resultProps }: RosterResultStepProps) {
  const { skipped } = resultProps.result;
  const footer = <Button label="Done" onPress={onClose} />;

  if (skipped.length === 0) {
    return (
      <Screen isCentered footer={footer}>
        <ImportResult {...resultProps} />
      </Screen>
    );
  }

  const header = (
    <>
      <ImportResult {...resultProps} />
      <SectionTitle title="Skipped since the preview" />
    </>
  );
  return (
    <Screen layout="list" footer={footer}>
      <PreviewItemList category="invalid" items={skipped} count={skipped.length} header={header} />
    </Screen>
  );
}
