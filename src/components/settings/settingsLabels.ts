import type { ClosedRange, DiningPlan, MealWindow } from '@skaftin/domain/campus';
import { formatDate, type CampusDate } from '@skaftin/domain/campusTime';
import { formatTimeRange, MEAL_LABELS } from '../meals/mealLabels';

export function formatMealWindow(window: MealWindow): string {
  const times = formatTimeRange(window);
  return window.weekend
    ? `${times} Mon–Fri\n${formatTimeRange(window.weekend)} Sat–Sun`
    : `${times} daily`;
}

export function formatDateRange({ startDate, endDate }: ClosedRange): string {
  const endText = formatDate(endDate, 'd MMM yyyy');
  if (startDate === endDate) return endText;
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, isSameYear ? 'd MMM' : 'd MMM yyyy')} to ${endText}`;
}

/** `closedRanges` must be in date order. */
export function formatNextClosure(closedRanges: ClosedRange[], today: CampusDate): string {
  const range = closedRanges.find(({ endDate }) => endDate >= today);
  if (!range) return 'No closed dates ahead';
  return range.startDate <= today
    ? `Closed up to ${formatDate(range.endDate, 'd MMM')}`
    : `Next closed on ${formatDate(range.startDate, 'd MMM')}`;
}

export function formatPlanDetails({
  meals,
  lunchVoucherEligible,
  isWeekdayOnly,
}: DiningPlan): string {
  const mealNames = meals.map((meal) => MEAL_LABELS[meal]).join(' · ');
  const days = isWeekdayOnly ? 'Weekdays only' : 'Every day';
  return `${mealNames}\n${days}, ${lunchVoucherEligible ? 'with' : 'no'} lunch vouchers`;
}
