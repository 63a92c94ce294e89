import { useState } from 'react';
import { getMonth, type CampusMonth } from '@skaftin/domain/campusTime';
import { SubmitButton } from '@/src/components/forms/SubmitButton';
import { MonthlyReportView } from '@/src/components/reports/MonthlyReportView';
import { MonthStepper } from '@/src/components/reports/MonthStepper';
import { GradientCard } from '@/src/components/ui/GradientCard';
import { ListSkeleton } from '@/src/components/ui/ListSkeleton';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { useCampusDateTime } from '@/src/hooks/campus/useCampusDateTime';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { usePullToRefresh } from '@/src/hooks/data/useConnection';
import { useCsvExport } from '@/src/hooks/data/useCsvExport';
import type { StackScreenProps } from '../../navigation/stack';
import { RefreshBanner } from '../refresh-banner';

export function ReportsScreen({ navigation }: StackScreenProps<'Reports'>) {
  const currentMonth = getMonth(useCampusDateTime().date);
  const [month, setMonth] = useState(currentMonth);
  const query = useCallableQuery('getMonthlyReport', { month });
  const csvExport = useCsvExport('exportMonthlyReport', { month });
  const pullToRefresh = usePullToRefresh();

  function handleMonthChange(nextMonth: CampusMonth) {
    csvExport.clearError();
    setMonth(nextMonth);
  }

  const footer = query.data && (
    <SubmitButton
      label="Share as CSV"
      icon="share-outline"
      isLoading={csvExport.isRunning}
      errorMessage={csvExport.errorMessage}
      onPress={csvExport.run}
    />
  );
  const skeleton = (
    <>
      <GradientCard label="Lunch vouchers issued" value={undefined} />
      <ListSkeleton rowCount={5} />
    </>
  );

  return (
    <Screen
      header={<NavigationHeader title="Reports" onBack={navigation.goBack} />}
      footer={footer}
      {...pullToRefresh}
    >
      <RefreshBanner query={query} />
      <MonthStepper month={month} currentMonth={currentMonth} onChange={handleMonthChange} />
      <QueryState query={query} skeleton={skeleton}>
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
