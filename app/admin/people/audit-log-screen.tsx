import { AuditRow } from '@/src/components/people/AuditRow';
import { PagedList } from '@/src/components/people/PagedList';
import { ReloadErrorBanner } from '@/src/components/people/ReloadErrorBanner';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCallablePages } from '@/src/hooks/data/useCallablePages';
import { useIsOnline, usePullToRefresh } from '@/src/hooks/data/useConnection';
import type { StackScreenProps } from '../../navigation/stack';

export function AuditLogScreen({ navigation }: StackScreenProps<'AuditLog'>) {
  const entries = useCallablePages('listAuditEvents', {});
  const { timezone } = useCampus().settings;
  const isOnline = useIsOnline();

  return (
    <Screen
      layout="list"
      header={
        <>
          <NavigationHeader title="Audit log" onBack={navigation.goBack} />
          <ReloadErrorBanner query={entries} isOnline={isOnline} />
        </>
      }
    >
      <PagedList
        {...usePullToRefresh()}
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
