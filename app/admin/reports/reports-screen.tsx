import { SubmitButton } from '@/src/components/forms/SubmitButton';
import { MonthlyReportView } from '@/src/components/reports/MonthlyReportView';
import { MonthStepper } from '@/src/components/reports/MonthStepper';
import { ReportSkeleton } from '@/src/components/reports/ReportSkeleton';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { usePullToRefresh } from '@/src/hooks/data/useConnection';
import { useMonthlyExport } from '@/src/hooks/reports/useMonthlyExport';
import type { StackScreenProps } from '../../navigation/stack';
import { RefreshBanner } from '@/app/refresh-banner';

export function ReportsScreen({ navigation }: StackScreenProps<'Reports'>) {
  const { month, stepperProps, shareProps } = useMonthlyExport('exportMonthlyReport');
  const query = useCallableQuery('getMonthlyReport', { month });
  const pullToRefresh = usePullToRefresh();

  return (
    <Screen
      header={<NavigationHeader title="Reports" onBack={navigation.goBack} />}
      footer={
        query.data && <SubmitButton label="Share as CSV" icon="share-outline" {...shareProps} />
      }
      {...pullToRefresh}
    >
      <RefreshBanner query={query} />
      <MonthStepper {...stepperProps} />
      <QueryState query={query} skeleton={<ReportSkeleton label="Lunch vouchers issued" />}>
        {(report) => (
          <MonthlyReportView
            report={report}
            onOpenReconciliation={() => navigation.navigate('Reconciliation')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
