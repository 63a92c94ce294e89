import { ListGroup } from '@/src/components/ui/ListGroup';
import { ListRow } from '@/src/components/ui/ListRow';
import { ListSkeleton } from '@/src/components/ui/ListSkeleton';
import { SectionTitle } from '@/src/components/ui/SectionTitle';
import { useAutoRefresh } from '@/src/hooks/admin/useAutoRefresh';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { SectionPlaceholder } from '../section-placeholder';
import { EMPTY_MESSAGE, EMPTY_TITLE, PendingAccountList } from './pending-account-list';

interface PendingAccountsSectionProps {
  onShowAll: () => void;
}

/** Admin Home's section: the oldest pending account, and a link to the others. */
export function PendingAccountsSection({ onShowAll }: PendingAccountsSectionProps) {
  const query = useCallableQuery('listPendingAccounts', {});
  useAutoRefresh(query);
  const emptyState = (
    <ListGroup>
      <ListRow
        icon="checkmark-done-outline"
        tone="success"
        title={EMPTY_TITLE}
        caption={EMPTY_MESSAGE}
      />
    </ListGroup>
  );

  return (
    <>
      <SectionTitle title="Waiting for activation" />
      {query.data ? (
        <PendingAccountList
          pendingAccounts={query.data}
          emptyState={emptyState}
          maxCardCount={1}
          onShowAll={onShowAll}
        />
      ) : (
        <SectionPlaceholder
          query={query}
          errorTitle="We couldn't load new accounts"
          skeleton={<ListSkeleton rowCount={2} />}
        />
      )}
    </>
  );
}
