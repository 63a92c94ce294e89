import { findCurrentOrNextWindow } from '@skaftin/domain/admissions';
import {
  findClosedRange,
  getNextOpenDate,
  getTimeRange,
  isWindowOpen,
  type MealWindow,
  type Settings,
} from '@skaftin/domain/campus';
import { formatDate, type CampusDate, type CampusDateTime } from '@skaftin/domain/campusTime';
import type { IconName } from '../ui/Icon';
import { MEAL_ICONS, MEAL_LABELS } from './mealLabels';

export function formatReopening(settings: Settings, date: CampusDate): string {
  return `Meals resume on ${formatDate(getNextOpenDate(settings, date), 'EEEE d MMMM')}`;
}

/** Describes the meal that is being served, or else the next one. */
export function getMealStatus(
  settings: Settings,
  mealWindows: MealWindow[],
  dateTime: CampusDateTime,
): { icon: IconName; text: string } {
  if (findClosedRange(settings, dateTime.date)) {
    return { icon: 'calendar-outline', text: formatReopening(settings, dateTime.date) };
  }
  const window = findCurrentOrNextWindow(mealWindows, dateTime);
  if (!window) return { icon: 'time-outline', text: 'No more meals today' };
  const { start, end } = getTimeRange(window, dateTime.date);
  const status = isWindowOpen(window, dateTime) ? `is open until ${end}` : `opens at ${start}`;
  return { icon: MEAL_ICONS[window.meal], text: `${MEAL_LABELS[window.meal]} ${status}` };
}
