import { formatDate } from '@skaftin/domain/campusTime';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { LatestEntry } from '@/src/components/history/LatestEntry';
import { Button } from '@/src/components/ui/Button';
import { HomeHeader } from '@/src/components/ui/HomeHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { StudentDaySkeleton } from '@/src/components/vouchers/StudentDaySkeleton';
import { BalanceCard } from '@/src/components/wallet/BalanceCard';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCampusDateTime } from '@/src/hooks/campus/useCampusDateTime';
import { useLastUpdatedText } from '@/src/hooks/campus/useLastUpdatedText';
import { useIsOnline, usePullToRefresh } from '@/src/hooks/data/useConnection';
import { useUser } from '@/src/hooks/session/useUser';
import { useWallet } from '@/src/hooks/useWallet';
import { useStudentDay } from '@/src/hooks/vouchers/useStudentDay';
import type { TabScreenProps } from '../navigation/tabs';
import { StudentDaySection } from './student-day-section';

export function StudentHomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { displayName } = useUser();
  const { timezone } = useCampus().settings;
  const today = useCampusDateTime().date;
  const wallet = useWallet();
  const lastUpdatedText = useLastUpdatedText(wallet.lastUpdatedAt);
  const studentDay = useStudentDay();
  const latestEntry = wallet.data?.latestEntry;
  const isOnline = useIsOnline();
  const pullToRefresh = usePullToRefresh();
  const [firstName] = displayName.split(' ');

  return (
    <Screen
      testID="student-home"
      hasTabBar
      {...pullToRefresh}
      header={
        <HomeHeader
          caption={formatDate(today, 'EEEE d MMMM')}
          title={`Hi, ${firstName}`}
          name={displayName}
          onAvatarPress={() => navigation.navigate('Profile')}
        />
      }
    >
      {!isOnline && <OfflineBanner />}
      <BalanceCard
        balanceCents={wallet.data?.balanceCents}
        errorMessage={wallet.errorMessage}
        lastUpdatedText={lastUpdatedText}
      >
        {studentDay.data?.isLinked !== false && (
          <Button
            label="Show entry code"
            icon="qr-code-outline"
            variant="onGradient"
            onPress={() => navigation.navigate('EntryQr')}
          />
        )}
      </BalanceCard>
      <QueryState query={studentDay} skeleton={<StudentDaySkeleton />}>
        {(day) => <StudentDaySection day={day} />}
      </QueryState>
      {latestEntry && <LatestEntry entry={latestEntry} timezone={timezone} today={today} />}
    </Screen>
  );
}
