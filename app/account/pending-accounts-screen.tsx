import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { usePullToRefresh } from '@/src/hooks/data/useConnection';
import type { StackScreenProps } from '../navigation/stack';
import { PendingAccountList } from './pending-account-list';

export function PendingAccountsScreen({ navigation }: StackScreenProps<'PendingAccounts'>) {
  const pullToRefresh = usePullToRefresh();
  return (
    <Screen
      header={<NavigationHeader title="Waiting for activation" onBack={navigation.goBack} />}
      {...pullToRefresh}
    >
      <PendingAccountList />
    </Screen>
  );
}
