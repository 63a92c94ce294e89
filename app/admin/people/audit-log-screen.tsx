import { AuditRow } from '@/src/components/people/AuditRow';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCallablePages } from '@/src/hooks/data/useCallablePages';
import type { StackScreenProps } from '../../navigation/stack';
import { PagedList } from '../paged-list';
import { RefreshBanner } from '@/app/refresh-banner';

export function AuditLogScreen({ navigation }: StackScreenProps<'AuditLog'>) {
  const entries = useCallablePages('listAuditEvents', {});
  const { timezone } = useCampus().settings;

  return (
    <Screen
      layout="list"
      header={
        <>
          <NavigationHeader title="Audit log" onBack={navigation.goBack} />
          <RefreshBanner query={entries} />
        </>
      }
    >
      <PagedList
        query={entries}
        getKey={(entry) => entry.id}
        renderRow={(entry) => <AuditRow entry={entry} timezone={timezone} />}
        emptyState={
          <EmptyState
            icon="reader-outline"
            title="No changes yet"
            message="Every change an admin makes shows here, with who made it and when."
          />
        }
      />
    </Screen>
  );
}
