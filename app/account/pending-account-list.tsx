import { useState } from 'react';
import { formatCount } from '@skaftin/domain/money';
import { Banner } from '@/src/components/ui/Banner';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { ListRow } from '@/src/components/ui/ListRow';
import { ListSkeleton } from '@/src/components/ui/ListSkeleton';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { PendingAccountCard } from './pending-account-card';

interface PendingAccountListProps {
  maxCardCount?: number;
  onShowAll?: () => void;
}

export function PendingAccountList({ maxCardCount, onShowAll }: PendingAccountListProps) {
  const { data, errorMessage, retry } = useCallableQuery('listPendingAccounts', {});
  const [resultMessage, setResultMessage] = useState<string | null>(null);

  const errorBanner = errorMessage ? (
    <Banner
      tone="error"
      title="We couldn't load new accounts"
      message={errorMessage}
      action={{ label: 'Try again', onPress: retry }}
    />
  ) : null;
  if (!data) return errorBanner ?? <ListSkeleton rowCount={2} />;

  const accounts = data.accounts.slice(0, maxCardCount);
  const hiddenCount = data.totalCount - accounts.length;

  return (
    <>
      {resultMessage ? <Banner tone="success" message={resultMessage} /> : null}
      {errorBanner}
      {accounts.map((account) => (
        <PendingAccountCard key={account.id} account={account} onDecided={setResultMessage} />
      ))}
      {accounts.length === 0 && (
        <ListGroup>
          <ListRow
            icon="checkmark-done-outline"
            tone="success"
            title="No one is waiting"
            caption="New scanners and shops appear here once they verify their email."
          />
        </ListGroup>
      )}
      {hiddenCount > 0 && (
        <ListGroup>
          <ListRow
            icon="people-outline"
            title={`${formatCount(hiddenCount)} more waiting`}
            caption={onShowAll ? 'See them all' : 'They appear as you work through the list.'}
            onPress={onShowAll}
          />
        </ListGroup>
      )}
    </>
  );
}
