import type { PersonSummary } from '@skaftin/domain/callables/people';
import { formatEmail } from '@/src/components/accounts/formatEmail';
import { Banner } from '@/src/components/ui/Banner';
import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { getInitials } from '@/src/components/ui/getInitials';
import { ListGroup } from '@/src/components/ui/ListGroup';
import { ListRow } from '@/src/components/ui/ListRow';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { SearchField } from '@/src/components/ui/SearchField';
import { useSheetItem } from '@/src/components/ui/useSheetItem';
import { useCallableMutation } from '@/src/hooks/data/useCallableMutation';
import { usePeopleSearch } from '@/src/hooks/people/usePeopleSearch';
import type { StackScreenProps } from '../../navigation/stack';
import { PagedList } from '../paged-list';
import { RefreshBanner } from '@/app/refresh-banner';

/** What to search for, by the side of the link that the admin started from. */
const SEARCHES = {
  rosterRow: {
    filter: 'unlinked',
    title: 'Link an account',
    emptyTitle: 'Find their account',
    emptyMessage:
      "Search for the name or email they registered with. Only verified accounts that aren't linked show here.",
  },
  account: {
    filter: 'unregistered',
    title: 'Link to the roster',
    emptyTitle: 'Find them on the roster',
    emptyMessage: 'Try their student number. Only students without an account show here.',
  },
} as const;

interface AccountLink {
  account: PersonSummary;
  row: PersonSummary;
}

export function LinkAccountScreen({ navigation, route }: StackScreenProps<'LinkAccount'>) {
  const { person } = route.params;
  const { filter, title, emptyTitle, emptyMessage } = SEARCHES[person.key.source];
  const surname = person.name.split(' ').at(-1);
  const { people, fieldProps } = usePeopleSearch(filter, surname);
  const { item: link, isOpen, openSheet, closeSheet } = useSheetItem<AccountLink>();
  const linking = useCallableMutation('linkAccount');

  function handleSelect(match: PersonSummary) {
    linking.clearError();
    const isAccount = match.key.source === 'account';
    openSheet(isAccount ? { account: match, row: person } : { account: person, row: match });
  }

  async function handleConfirm(userId: string, studentNumber: string) {
    const { isSuccess } = await linking.run({ userId, studentNumber });
    if (!isSuccess) return;
    closeSheet();
    navigation.goBack();
  }

  return (
    <Screen
      layout="list"
      header={
        <>
          <NavigationHeader title={title} onBack={navigation.goBack} />
          <SearchField label={emptyTitle} {...fieldProps} />
          <RefreshBanner query={people} />
        </>
      }
    >
      <PagedList
        query={people}
        header={
          <Banner
            title={`Linking ${person.name}`}
            message="Check their student card first. Anyone can register with any name or number."
          />
        }
        getKey={(match) => match.key.id}
        renderRow={(match) => (
          <ListRow
            initials={getInitials(match.name)}
            title={match.name}
            caption={[match.studentNumber, formatEmail(match.email)].filter(Boolean).join('\n')}
            onPress={() => handleSelect(match)}
          />
        )}
        emptyState={<EmptyState icon="search-outline" title={emptyTitle} message={emptyMessage} />}
      />
      {link && (
        <ConfirmationSheet
          isVisible={isOpen}
          icon="link-outline"
          title="Is this the same person?"
          message="The account gets this student's dining plan and card. This can't be undone."
          confirmLabel="Link account"
          isLoading={linking.isRunning}
          errorMessage={linking.errorMessage}
          onConfirm={() => handleConfirm(link.account.key.id, link.row.key.id)}
          onCancel={closeSheet}
        >
          <ListGroup>
            <ListRow
              icon="school-outline"
              title={link.row.name}
              caption={`Roster · ${link.row.key.id}`}
            />
            <ListRow
              icon="person-outline"
              title={link.account.name}
              caption={formatEmail(link.account.email)}
            />
          </ListGroup>
        </ConfirmationSheet>
      )}
    </Screen>
  );
}
