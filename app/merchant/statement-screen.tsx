import { RefreshBanner } from '@/app/refresh-banner';
import { SubmitButton } from '@/src/components/forms/SubmitButton';
import { StatementSummaryView } from '@/src/components/merchant/StatementSummaryView';
import { MonthStepper } from '@/src/components/reports/MonthStepper';
import { ReportSkeleton } from '@/src/components/reports/ReportSkeleton';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { usePullToRefresh } from '@/src/hooks/data/useConnection';
import { useMonthlyExport } from '@/src/hooks/reports/useMonthlyExport';
import type { StackScreenProps } from '../navigation/stack';

export function StatementScreen({ navigation }: StackScreenProps<'Statement'>) {
  const { month, stepperProps, shareProps } = useMonthlyExport('exportStatement');
  const query = useCallableQuery('getStatementSummary', { month });
  const pullToRefresh = usePullToRefresh();

  return (
    <Screen
      header={<NavigationHeader title="Monthly statement" onBack={navigation.goBack} />}
      footer={
        query.data && <SubmitButton label="Share statement" icon="share-outline" {...shareProps} />
      }
      {...pullToRefresh}
    >
      <RefreshBanner query={query} />
      <MonthStepper {...stepperProps} />
      <QueryState query={query} skeleton={<ReportSkeleton label="Takings" />}>
        {(summary) => <StatementSummaryView summary={summary} />}
      </QueryState>
    </Screen>
  );
}
