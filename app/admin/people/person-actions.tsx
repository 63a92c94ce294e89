import type { PersonDetails } from '@skaftin/domain/callables/people';
import type { RosterRow } from '@skaftin/domain/roster';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { ListRow } from '@/src/components/ui/ListRow';
import { useUserId } from '@/src/hooks/session/useUserId';
import { AccountStatusRow } from './account-status-row';
import { ConfirmedActionRow } from './confirmed-action-row';

interface PersonActionsProps {
  person: PersonDetails;
  onReplaceCard: (student: RosterRow) => void;
}

export function PersonActions({ person, onReplaceCard }: PersonActionsProps) {
  const { summary, account, rosterRow } = person;
  const userId = useUserId();
  return (
    <ListGroup>
      {rosterRow && (
        <ListRow
          icon="barcode-outline"
          title={rosterRow.cardCode === null ? 'Add a card' : 'Replace card'}
          onPress={() => onReplaceCard(rosterRow)}
        />
      )}
      {rosterRow?.cardCode && (
        <ConfirmedActionRow
          key={rosterRow.cardCode}
          callable="replaceCard"
          fields={{
            studentNumber: rosterRow.studentNumber,
            cardCode: null,
            isRevokedCardAllowed: false,
          }}
          isDestructive
          icon="card-outline"
          label="Block lost card"
          question={`Block card ${rosterRow.cardCode}?`}
          consequence="It stops working at once. The student can still use the app, and you can add a new card later."
        />
      )}
      {account && (
        <AccountStatusRow
          key={account.status}
          account={account}
          person={summary}
          isCaller={account.id === userId}
        />
      )}
    </ListGroup>
  );
}
