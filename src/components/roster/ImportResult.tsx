import type { RosterImportResult } from '@skaftin/domain/callables/roster';
import { formatCount } from '@skaftin/domain/money';
import { DetailList } from '../ui/DetailList';
import { ResultView } from '../ui/ResultView';

interface ImportResultProps {
  fileName: string;
  result: RosterImportResult;
  invalidCount: number;
}

export function ImportResult({ fileName, result, invalidCount }: ImportResultProps) {
  const optionalCounts = [
    { label: 'Accounts linked', count: result.linkedCount },
    { label: 'Dining plans removed', count: result.removedPlanCount },
    { label: 'Rows skipped', count: invalidCount + result.skipped.length },
  ];
  const counts = [
    { label: 'Students added', count: result.addedCount },
    { label: 'Students changed', count: result.changedCount },
    ...optionalCounts.filter(({ count }) => count > 0),
  ];
  return (
    <ResultView status="success" title="Roster imported" message={fileName}>
      <DetailList
        items={counts.map(({ label, count }) => ({ label, value: formatCount(count) }))}
      />
    </ResultView>
  );
}
