import { ReconciliationView } from '@/src/components/reports/ReconciliationView';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { usePullToRefresh } from '@/src/hooks/data/useConnection';
import type { StackScreenProps } from '../../navigation/stack';
import { RefreshBanner } from '@/app/refresh-banner';

export function ReconciliationScreen({ navigation }: StackScreenProps<'Reconciliation'>) {
  const { timezone } = useCampus().settings;
  const query = useCallableQuery('getReconciliation', {});
  const pullToRefresh = usePullToRefresh();

  return (
    <Screen
      header={<NavigationHeader title="Nightly check" onBack={navigation.goBack} />}
      {...pullToRefresh}
    >
      <RefreshBanner query={query} />
      <QueryState query={query}>
        {(latest) => <ReconciliationView latest={latest} timezone={timezone} />}
      </QueryState>
    </Screen>
  );
}
