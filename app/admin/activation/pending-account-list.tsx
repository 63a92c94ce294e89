import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import type { CallableResponse } from '@skaftin/domain/callables';
import { formatCount } from '@skaftin/domain/money';
import { Banner } from '@/src/components/ui/Banner';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { ListRow } from '@/src/components/ui/ListRow';
import { PendingAccountCard } from './pending-account-card';

export const EMPTY_TITLE = 'No one is waiting';
export const EMPTY_MESSAGE = 'New scanners and shops appear here once they verify their email.';

interface PendingAccountListProps {
  pendingAccounts: CallableResponse<'listPendingAccounts'>;
  emptyState: ReactNode;
  maxCardCount?: number;
  onShowAll?: () => void;
}

export function PendingAccountList({
  pendingAccounts,
  emptyState,
  maxCardCount,
  onShowAll,
}: PendingAccountListProps) {
  const [resultMessage, setResultMessage] = useState<string | null>(null);
  useFocusEffect(useCallback(() => setResultMessage(null), []));

  const accounts = pendingAccounts.accounts.slice(0, maxCardCount);
  const hiddenCount = pendingAccounts.totalCount - accounts.length;

  return (
    <>
      {resultMessage ? <Banner tone="success" message={resultMessage} /> : null}
      {accounts.map((account) => (
        <PendingAccountCard key={account.id} account={account} onDecided={setResultMessage} />
      ))}
      {accounts.length === 0 && emptyState}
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
