import { StaleDataBanner } from '@/src/components/connection/StaleDataBanner';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import { WithdrawalRow } from '@/src/components/withdrawals/WithdrawalRow';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useLastUpdatedText } from '@/src/hooks/campus/useLastUpdatedText';
import { useIsOnline, usePullToRefresh } from '@/src/hooks/data/useConnection';
import { useWithdrawals } from '@/src/hooks/withdrawals/useWithdrawals';
import type { StackScreenProps } from '../../navigation/stack';

export function WithdrawalsScreen({ navigation }: StackScreenProps<'Withdrawals'>) {
  const { timezone } = useCampus().settings;
  const query = useWithdrawals();
  const lastUpdatedText = useLastUpdatedText(query.lastUpdatedAt);
  const isOnline = useIsOnline();
  const pullToRefresh = usePullToRefresh();

  return (
    <Screen
      header={<NavigationHeader title="Withdrawals" onBack={navigation.goBack} />}
      footer={
        <Button
          label="New withdrawal"
          icon="arrow-up"
          onPress={() => navigation.navigate('Withdraw', undefined, { pop: true })}
        />
      }
      {...pullToRefresh}
    >
      {query.data && query.errorMessage !== null && (
        <StaleDataBanner isOnline={isOnline} lastUpdatedText={lastUpdatedText} />
      )}
      <QueryState query={query}>
        {(withdrawals) =>
          withdrawals.length === 0 ? (
            <EmptyState
              icon="cash-outline"
              title="No withdrawals yet"
              message="Move your takings to your bank, then track them here."
            />
          ) : (
            <ListGroup>
              {withdrawals.map((withdrawal) => (
                <WithdrawalRow key={withdrawal.id} withdrawal={withdrawal} timezone={timezone} />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
      {query.isTruncated && (
        <Text variant="caption" color="textSecondary" align="center">
          Older withdrawals are in History.
        </Text>
      )}
    </Screen>
  );
}
