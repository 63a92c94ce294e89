import type { PersonSummary } from '@skaftin/domain/callables/people';
import { formatAmount } from '@skaftin/domain/money';
import { IdentityCard } from '@/src/components/accounts/IdentityCard';
import { ROLE_LABELS } from '@/src/components/accounts/roleLabels';
import { PersonDetailList } from '@/src/components/people/PersonDetailList';
import { PersonSkeleton } from '@/src/components/people/PersonSkeleton';
import { RecentActivity } from '@/src/components/people/RecentActivity';
import { STATUS_BADGES } from '@/src/components/people/statusBadges';
import { Banner } from '@/src/components/ui/Banner';
import { GradientCard } from '@/src/components/ui/GradientCard';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { SectionTitle } from '@/src/components/ui/SectionTitle';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useResidences } from '@/src/hooks/campus/useCampusLists';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { usePullToRefresh } from '@/src/hooks/data/useConnection';
import type { StackScreenProps } from '../../navigation/stack';
import { RefreshBanner } from '@/app/refresh-banner';
import { PersonActions } from './person-actions';

const LINK_NOTICES: Partial<Record<PersonSummary['status'], { message: string; label: string }>> = {
  unregistered: {
    message: 'Nobody has registered with this email yet. Did they use another one?',
    label: 'Link an account',
  },
  unlinked: {
    message: "This account isn't linked to the roster, so it has no dining plan.",
    label: 'Link to the roster',
  },
};

export function PersonScreen({ navigation, route }: StackScreenProps<'Person'>) {
  const query = useCallableQuery('getPerson', route.params);
  const { timezone } = useCampus().settings;
  const residences = useResidences().data ?? [];
  const title = query.data && ROLE_LABELS[query.data.summary.role];

  return (
    <Screen
      {...usePullToRefresh()}
      header={<NavigationHeader title={title} onBack={navigation.goBack} />}
    >
      <RefreshBanner query={query} />
      <QueryState query={query} skeleton={<PersonSkeleton />}>
        {(person) => {
          const { summary, rosterRow, balanceCents } = person;
          const notice = LINK_NOTICES[summary.status];
          const handleLink = () => navigation.navigate('LinkAccount', { person: summary });
          const editAction = rosterRow && {
            label: 'Edit',
            accessibilityLabel: 'Edit student',
            onPress: () => navigation.navigate('StudentForm', { student: rosterRow }),
          };
          return (
            <>
              <IdentityCard
                name={summary.name}
                caption={summary.studentNumber}
                badge={STATUS_BADGES[summary.status]}
              />
              {notice && (
                <Banner
                  message={notice.message}
                  action={{ label: notice.label, onPress: handleLink }}
                />
              )}
              {balanceCents !== null && (
                <GradientCard label="Wallet balance" value={formatAmount(balanceCents)} />
              )}
              <SectionTitle title="Details" action={editAction ?? undefined} />
              <PersonDetailList person={person} timezone={timezone} />
              <PersonActions
                person={person}
                onReplaceCard={(student) => navigation.navigate('ReplaceCard', { student })}
              />
              {balanceCents !== null && (
                <RecentActivity person={person} residences={residences} timezone={timezone} />
              )}
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
