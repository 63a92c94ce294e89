import {
  addDays,
  formatDate,
  getLastDate,
  getMonth,
  type CampusDate,
} from '@skaftin/domain/campusTime';
import { Banner } from '../ui/Banner';

const NOTICE_DAY_COUNT = 7;

interface MonthEndNoticeProps {
  today: CampusDate;
}

/** Renders only in the last week of the month. */
export function MonthEndNotice({ today }: MonthEndNoticeProps) {
  const lastDate = getLastDate(getMonth(today));
  if (addDays(today, NOTICE_DAY_COUNT) <= lastDate) return null;
  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      title={
        today === lastDate
          ? 'Spend your balance today'
          : `Spend your balance by ${formatDate(lastDate, 'd MMMM')}`
      }
      message="Money left in your wallet expires at the end of the month."
    />
  );
}
