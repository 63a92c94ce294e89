import { formatDate } from '@skaftin/domain/campusTime';
import { HomeHeader } from '@/src/components/ui/HomeHeader';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { ListRow } from '@/src/components/ui/ListRow';
import { Screen } from '@/src/components/ui/Screen';
import { useCampusDateTime } from '@/src/hooks/campus/useCampusDateTime';
import { usePullToRefresh } from '@/src/hooks/data/useConnection';
import { useUser } from '@/src/hooks/session/useUser';
import type { TabScreenProps } from '../navigation/tabs';

export function AdminHomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { displayName } = useUser();
  const { date } = useCampusDateTime();
  const pullToRefresh = usePullToRefresh();
  const header = (
    <HomeHeader
      caption={formatDate(date, 'EEEE d MMMM')}
      title="Admin"
      name={displayName}
      onAvatarPress={() => navigation.navigate('Profile')}
    />
  );

  return (
    <Screen hasTabBar header={header} {...pullToRefresh}>
      <ListGroup>
        <ListRow
          icon="cash-outline"
          title="Payouts"
          onPress={() => navigation.navigate('Payouts')}
        />
      </ListGroup>
    </Screen>
  );
}
