import { mealWindowSchema } from '@skaftin/domain/callables/settings';
import { findMealOverlap, getWeekendRange, type MealWindow } from '@skaftin/domain/campus';
import { formatTimeRange } from '../meals/mealLabels';

/** Adds the server's overlap rule, with its error on the time that has to change. */
export function createMealWindowFormSchema(storedWindows: MealWindow[]) {
  return mealWindowSchema.test('no-overlap', (window, { createError }) => {
    const overlap = mealWindowSchema.isValidSync(window) && findMealOverlap(window, storedWindows);
    if (!overlap) return true;

    const { meal, range, isOnWeekend } = overlap;
    const { start } = isOnWeekend ? getWeekendRange(window) : window;
    const field = start < range.start ? 'end' : 'start';
    return createError({
      path: isOnWeekend && window.weekend ? `weekend.${field}` : field,
      message: `Overlaps ${isOnWeekend ? 'weekend ' : ''}${meal}, ${formatTimeRange(range)}.`,
    });
  });
}
