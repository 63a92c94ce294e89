import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import type { IconName } from '@/src/components/ui/Icon';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import type { QueryResult } from '@/src/hooks/data/queryResult';
import { useIsOnline, usePullToRefresh } from '@/src/hooks/data/useConnection';

interface SettingsListProps<Item> {
  title: string;
  description: string;
  query: QueryResult<Item[]>;
  renderRow: (item: Item) => ReactElement;
  emptyIcon: IconName;
  emptyTitle: string;
  addLabel: string;
  onAdd: () => void;
  maxCount: number;
  limitMessage: string;
}

export function SettingsList<Item>({
  title,
  description,
  query,
  renderRow,
  emptyIcon,
  emptyTitle,
  addLabel,
  onAdd,
  maxCount,
  limitMessage,
}: SettingsListProps<Item>) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const pullToRefresh = usePullToRefresh();
  const isFull = (query.data?.length ?? 0) >= maxCount;

  return (
    <Screen
      header={<NavigationHeader title={title} onBack={navigation.goBack} />}
      footer={
        <Button
          label={addLabel}
          icon="add"
          isDisabled={isFull}
          disabledReason={limitMessage}
          onPress={onAdd}
        />
      }
      {...pullToRefresh}
    >
      {!isOnline && <OfflineBanner />}
      <QueryState query={query}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon={emptyIcon} title={emptyTitle} message={description} />
          ) : (
            <>
              <Text color="textSecondary">{description}</Text>
              <ListGroup>{items.map(renderRow)}</ListGroup>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
