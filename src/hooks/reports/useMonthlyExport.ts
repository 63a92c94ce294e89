import { useState } from 'react';
import { getMonth, type CampusMonth } from '@skaftin/domain/campusTime';
import { useCampusDateTime } from '../campus/useCampusDateTime';
import { useCsvExport } from '../data/useCsvExport';

/** The selected month, with the props of its `MonthStepper` and of the button that shares it. */
export function useMonthlyExport(name: 'exportMonthlyReport' | 'exportStatement') {
  const currentMonth = getMonth(useCampusDateTime().date);
  const [month, setMonth] = useState(currentMonth);
  const { run, isRunning, errorMessage, clearError } = useCsvExport(name, { month });

  function changeMonth(nextMonth: CampusMonth) {
    clearError();
    setMonth(nextMonth);
  }

  return {
    month,
    stepperProps: { month, currentMonth, onChange: changeMonth },
    shareProps: { isLoading: isRunning, errorMessage, onPress: run },
  };
}
