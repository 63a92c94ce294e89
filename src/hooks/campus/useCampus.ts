import { useCallback } from 'react';
import type { MealWindow, Settings } from '@skaftin/domain/campus';
import { useServices } from '@/src/contexts/ServicesContext';
import { getRefusalMessage } from '@/src/messages/errorMessages';
import { useSavedSubscription } from '../data/useSavedSubscription';
import { useSavedValue } from '../data/useSavedValue';

/** Loads what every screen of an active user needs: settings, meal windows and the server time. */
export function useCampusSubscription() {
  const { campus, callables } = useServices();
  const settings = useSavedSubscription('settings', campus.subscribeToSettings);
  const mealWindows = useSavedSubscription('mealWindows', campus.subscribeToMealWindows);
  const clockOffset = useSavedSubscription(
    'clockOffsetMs',
    useCallback(
      ({ onData, onError }) => {
        // The server reads its clock last, so a cold start does not distort the offset.
        callables.call('getServerTime', {}).then(({ now }) => onData(now - Date.now()), onError);
        return undefined;
      },
      [callables],
    ),
  );

  const loadErrorMessage =
    settings.errorMessage ?? mealWindows.errorMessage ?? clockOffset.errorMessage;
  return {
    isLoaded: Boolean(settings.data && mealWindows.data) && clockOffset.data !== undefined,
    errorMessage:
      settings.data === null ? getRefusalMessage('campus_not_configured') : loadErrorMessage,
    retry: settings.retry,
  };
}

/** The live campus configuration. An active user's screens mount only once it has loaded. */
export function useCampus(): { settings: Settings; mealWindows: MealWindow[] } {
  const [settings] = useSavedValue('settings');
  const [mealWindows] = useSavedValue('mealWindows');
  if (!settings || !mealWindows) throw new Error('useCampus requires settings and mealWindows');
  return { settings, mealWindows };
}
