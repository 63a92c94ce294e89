import type { MealWindow, Settings } from '@skaftin/domain/campus';
import { useSavedValue } from '../data/useSavedValue';

/** The live campus configuration. An active user's screens mount only once it has loaded. */
export function useCampus(): { settings: Settings; mealWindows: MealWindow[] } {
  const [settings] = useSavedValue('settings');
  const [mealWindows] = useSavedValue('mealWindows');
  if (!settings || !mealWindows) throw new Error('useCampus requires settings and mealWindows');
  return { settings, mealWindows };
}
