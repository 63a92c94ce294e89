import { EmptyState } from '@/src/components/ui/EmptyState';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { useAutoRefresh } from '@/src/hooks/admin/useAutoRefresh';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { usePullToRefresh } from '@/src/hooks/data/useConnection';
import type { StackScreenProps } from '../../navigation/stack';
import { RefreshBanner } from '@/app/refresh-banner';
import { EMPTY_MESSAGE, EMPTY_TITLE, PendingAccountList } from './pending-account-list';

export function PendingAccountsScreen({ navigation }: StackScreenProps<'PendingAccounts'>) {
  const query = useCallableQuery('listPendingAccounts', {});
  const pullToRefresh = usePullToRefresh();
  useAutoRefresh(query);
  const emptyState = (
    <EmptyState
      icon="checkmark-done-outline"
      tone="success"
      title={EMPTY_TITLE}
      message={EMPTY_MESSAGE}
    />
  );

  return (
    <Screen
      header={<NavigationHeader title="Waiting for activation" onBack={navigation.goBack} />}
      {...pullToRefresh}
    >
      <RefreshBanner query={query} />
      <QueryState query={query}>
        {(data) => <PendingAccountList pendingAccounts={data} emptyState={emptyState} />}
      </QueryState>
    </Screen>
  );
}
