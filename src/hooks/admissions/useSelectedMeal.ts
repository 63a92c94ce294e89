import { useState } from 'react';
import { findCurrentOrNextWindow } from '@skaftin/domain/admissions';
import type { Meal } from '@skaftin/domain/campus';
import { useCampus } from '../campus/useCampus';
import { useCampusDateTime } from '../campus/useCampusDateTime';

/** Defaults to the current or next meal. A selection lasts until that default changes. */
export function useSelectedMeal() {
  const { mealWindows } = useCampus();
  const dateTime = useCampusDateTime();
  const defaultMeal = findCurrentOrNextWindow(mealWindows, dateTime)?.meal ?? 'dinner';
  const scope = [dateTime.date, defaultMeal].join();
  const [selection, setSelection] = useState<{ scope: string; meal: Meal }>();
  return {
    meal: selection?.scope === scope ? selection.meal : defaultMeal,
    selectMeal: (meal: Meal) => setSelection({ scope, meal }),
  };
}
