import { formatDate } from '@skaftin/domain/campusTime';
import { ActivityCard } from '@/src/components/reports/ActivityCard';
import { ActivitySkeleton } from '@/src/components/reports/ActivitySkeleton';
import { ReconciliationBanner } from '@/src/components/reports/ReconciliationBanner';
import { HomeHeader } from '@/src/components/ui/HomeHeader';
import { Screen } from '@/src/components/ui/Screen';
import { useAutoRefresh } from '@/src/hooks/admin/useAutoRefresh';
import { useCampusDateTime } from '@/src/hooks/campus/useCampusDateTime';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { usePullToRefresh } from '@/src/hooks/data/useConnection';
import { useUser } from '@/src/hooks/session/useUser';
import type { TabScreenProps } from '../navigation/tabs';
import { PendingAccountsSection } from './activation/pending-accounts-section';
import { FinanceSection } from './finance-section';
import { RefreshBanner } from '@/app/refresh-banner';
import { SectionPlaceholder } from './section-placeholder';
import { SetupSection } from './setup-section';

export function AdminHomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { displayName } = useUser();
  const { date } = useCampusDateTime();
  const overview = useCallableQuery('getCampusOverview', {});
  const payouts = useCallableQuery('getPayoutSummary', {});
  const reconciliation = useCallableQuery('getReconciliation', {});
  const pullToRefresh = usePullToRefresh();
  useAutoRefresh(overview);
  useAutoRefresh(payouts);
  useAutoRefresh(reconciliation);

  const header = (
    <>
      <HomeHeader
        caption={formatDate(date, 'EEEE d MMMM')}
        title="Admin"
        name={displayName}
        onAvatarPress={() => navigation.navigate('Profile')}
      />
      <RefreshBanner query={overview} />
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
      {!overview.data && (
        <SectionPlaceholder
          query={overview}
          errorTitle="We couldn't load today's figures"
          skeleton={<ActivitySkeleton />}
        />
      )}
      {overview.data?.hasRoster === true && <ActivityCard days={overview.data.days} />}
      {overview.data?.hasRoster === false && <SetupSection />}
      <PendingAccountsSection onShowAll={() => navigation.navigate('PendingAccounts')} />
      <FinanceSection payoutQuery={payouts} reconciliationQuery={reconciliation} />
    </Screen>
  );
}
