import { useState } from 'react';
import {
  addMonths,
  getCampusDateTime,
  getFirstDate,
  getLastDate,
  getMonth,
} from '@skaftin/domain/campusTime';
import { useCampus } from '../campus/useCampus';
import { useCampusDateTime } from '../campus/useCampusDateTime';
import { useCsvExport } from '../data/useCsvExport';
import { useUser } from '../session/useUser';

const MAX_MONTH_COUNT = 60;

export function useStatement() {
  const { timezone } = useCampus().settings;
  const today = useCampusDateTime().date;
  const currentMonth = getMonth(today);
  const registrationMonth = getMonth(getCampusDateTime(useUser().createdAt, timezone).date);
  const [month, setMonth] = useState(currentMonth);
  const sharing = useCsvExport('exportStatement', { month });

  const recentMonths = Array.from({ length: MAX_MONTH_COUNT }, (_, index) =>
    addMonths(currentMonth, -index),
  );
  return {
    availableMonths: recentMonths.filter((recentMonth) => recentMonth >= registrationMonth),
    month,
    setMonth,
    startDate: getFirstDate(month),
    endDate: month === currentMonth ? today : getLastDate(month),
    sharing,
  };
}
