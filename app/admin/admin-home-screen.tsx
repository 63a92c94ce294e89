import { View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { formatDate, MINUTE_MS } from '@skaftin/domain/campusTime';
import { StaleDataBanner } from '@/src/components/connection/StaleDataBanner';
import { ActivityCard } from '@/src/components/reports/ActivityCard';
import { ActivitySkeleton } from '@/src/components/reports/ActivitySkeleton';
import { ReconciliationBanner } from '@/src/components/reports/ReconciliationBanner';
import { HomeHeader } from '@/src/components/ui/HomeHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { useCampusDateTime } from '@/src/hooks/campus/useCampusDateTime';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { usePullToRefresh } from '@/src/hooks/data/useConnection';
import { useReportQuery } from '@/src/hooks/reports/useReportQuery';
import { useUser } from '@/src/hooks/session/useUser';
import { PendingAccountsSection } from '../account/pending-accounts-section';
import type { TabScreenProps } from '../navigation/tabs';
import { FinanceSection } from './finance-section';
import { SetupSection } from './setup-section';

export function AdminHomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { displayName } = useUser();
  const { date } = useCampusDateTime();
  const pollingIntervalMs = useIsFocused() ? MINUTE_MS : 0;
  const overview = useReportQuery('getCampusOverview', {}, { pollingIntervalMs });
  const payouts = useCallableQuery('getPayoutSummary', {}, { pollingIntervalMs });
  const reconciliation = useCallableQuery('getReconciliation', {}, { pollingIntervalMs });
  const pullToRefresh = usePullToRefresh();
  const header = (
    <>
      <HomeHeader
        caption={formatDate(date, 'EEEE d MMMM')}
        title="Admin"
        name={displayName}
        onAvatarPress={() => navigation.navigate('Profile')}
      />
      {overview.staleStatus && <StaleDataBanner {...overview.staleStatus} />}
    </>
  );

  return (
    <Screen hasTabBar header={header} {...pullToRefresh}>
      {reconciliation.data && (
        <ReconciliationBanner
          latest={reconciliation.data}
          onOpen={() => navigation.navigate('Reconciliation')}
        />
      )}
      <View>
        <QueryState query={overview} skeleton={<ActivitySkeleton />}>
          {({ days, hasRoster }) => (hasRoster ? <ActivityCard days={days} /> : <SetupSection />)}
        </QueryState>
      </View>
      <PendingAccountsSection />
      <FinanceSection payoutQuery={payouts} reconciliationQuery={reconciliation} />
    </Screen>
  );
}
