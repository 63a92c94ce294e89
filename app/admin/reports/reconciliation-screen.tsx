import { StaleDataBanner } from '@/src/components/connection/StaleDataBanner';
import { ReconciliationView } from '@/src/components/reports/ReconciliationView';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { usePullToRefresh } from '@/src/hooks/data/useConnection';
import { useReportQuery } from '@/src/hooks/reports/useReportQuery';
import type { StackScreenProps } from '../../navigation/stack';

export function ReconciliationScreen({ navigation }: StackScreenProps<'Reconciliation'>) {
  const { timezone } = useCampus().settings;
  const query = useReportQuery('getReconciliation', {});
  const pullToRefresh = usePullToRefresh();

  return (
    <Screen
      header={<NavigationHeader title="Nightly check" onBack={navigation.goBack} />}
      {...pullToRefresh}
    >
      {query.staleStatus && <StaleDataBanner {...query.staleStatus} />}
      <QueryState query={query}>
        {(latest) => <ReconciliationView latest={latest} timezone={timezone} />}
      </QueryState>
    </Screen>
  );
}
