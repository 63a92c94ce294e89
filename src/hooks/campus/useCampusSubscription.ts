import { useServices } from '@/src/contexts/ServicesContext';
import { getRefusalMessage } from '@/src/messages/errorMessages';
import { useSavedSubscription } from '../data/useSavedSubscription';
import { useClockOffset } from './useClockOffset';

/** Loads what every screen of an active user needs: settings, meal windows and the server time. */
export function useCampusSubscription() {
  const { campus } = useServices();
  const settings = useSavedSubscription('settings', campus.subscribeToSettings);
  const mealWindows = useSavedSubscription('mealWindows', campus.subscribeToMealWindows);
  const clockOffset = useClockOffset();
  const loadErrorMessage =
    settings.errorMessage ?? mealWindows.errorMessage ?? clockOffset.errorMessage;

  return {
    isLoaded: Boolean(settings.data && mealWindows.data) && clockOffset.isLoaded,
    errorMessage:
      settings.data === null ? getRefusalMessage('campus_not_configured') : loadErrorMessage,
    retry: settings.retry,
  };
}
