import { useState } from 'react';
import type { PeopleFilter } from '@skaftin/domain/callables/people';
import { spacing } from '@/constants/theme';
import { ActionTile } from '@/src/components/people/ActionTile';
import { PeopleFilterChips } from '@/src/components/people/PeopleFilterChips';
import { PersonRow } from '@/src/components/people/PersonRow';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { EqualColumns } from '@/src/components/ui/EqualColumns';
import { Screen } from '@/src/components/ui/Screen';
import { SearchField } from '@/src/components/ui/SearchField';
import { Text } from '@/src/components/ui/Text';
import { usePeopleSearch } from '@/src/hooks/people/usePeopleSearch';
import type { TabScreenProps } from '../../navigation/tabs';
import { PagedList } from '../paged-list';
import { RefreshBanner } from '@/app/refresh-banner';

export function PeopleScreen({ navigation }: TabScreenProps<'People'>) {
  const [filter, setFilter] = useState<PeopleFilter>('all');
  const { people, isSearching, fieldProps } = usePeopleSearch(filter);

  function handleShowEveryone() {
    setFilter('all');
    fieldProps.onChangeText('');
  }

  const actions = (
    <EqualColumns minColumnWidth={84} gap={spacing.sm}>
      <ActionTile
        icon="cloud-upload-outline"
        label="Import roster"
        onPress={() => navigation.navigate('RosterImport')}
      />
      <ActionTile
        icon="person-add-outline"
        label="Add student"
        onPress={() => navigation.navigate('StudentForm')}
      />
      <ActionTile
        icon="reader-outline"
        label="Audit log"
        onPress={() => navigation.navigate('AuditLog')}
      />
    </EqualColumns>
  );

  return (
    <Screen
      layout="list"
      hasTabBar
      header={
        <>
          <Text role="heading" variant="title">
            People
          </Text>
          <SearchField label="Search people" {...fieldProps} />
          <PeopleFilterChips value={filter} onChange={setFilter} />
          <RefreshBanner query={people} />
        </>
      }
    >
      <PagedList
        testID="people-list"
        query={people}
        header={isSearching ? null : actions}
        getKey={(person) => person.key.id}
        renderRow={(person) => (
          <PersonRow person={person} onPress={() => navigation.navigate('Person', person.key)} />
        )}
        emptyState={
          <EmptyState
            icon={isSearching ? 'search-outline' : 'people-outline'}
            title="Nobody found"
            message={
              isSearching
                ? 'Check the spelling, or try a student number or email.'
                : 'Nobody matches this filter.'
            }
            action={{ label: 'Show everyone', onPress: handleShowEveryone }}
          />
        }
      />
    </Screen>
  );
}
