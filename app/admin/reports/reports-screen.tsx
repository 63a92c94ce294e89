import { useState } from 'react';
import { getMonth, type CampusMonth } from '@skaftin/domain/campusTime';
import { StaleDataBanner } from '@/src/components/connection/StaleDataBanner';
import { MonthlyReportView } from '@/src/components/reports/MonthlyReportView';
import { MonthStepper } from '@/src/components/reports/MonthStepper';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { GradientCard } from '@/src/components/ui/GradientCard';
import { ListSkeleton } from '@/src/components/ui/ListSkeleton';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { useCampusDateTime } from '@/src/hooks/campus/useCampusDateTime';
import { usePullToRefresh } from '@/src/hooks/data/useConnection';
import { useCsvExport } from '@/src/hooks/data/useCsvExport';
import { useReportQuery } from '@/src/hooks/reports/useReportQuery';
import type { StackScreenProps } from '../../navigation/stack';

export function ReportsScreen({ navigation }: StackScreenProps<'Reports'>) {
  const currentMonth = getMonth(useCampusDateTime().date);
  const [month, setMonth] = useState(currentMonth);
  const query = useReportQuery('getMonthlyReport', { month });
  const csvExport = useCsvExport('exportMonthlyReport', { month });
  const pullToRefresh = usePullToRefresh();

  function handleMonthChange(nextMonth: CampusMonth) {
    csvExport.clearError();
    setMonth(nextMonth);
  }

  const footer = query.data && (
    <>
      {csvExport.errorMessage && <Banner tone="error" message={csvExport.errorMessage} />}
      <Button
        label="Share as CSV"
        icon="share-outline"
        isLoading={csvExport.isRunning}
        onPress={csvExport.run}
      />
    </>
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
      {query.staleStatus && <StaleDataBanner {...query.staleStatus} />}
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
