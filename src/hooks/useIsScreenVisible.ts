import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '@/src/contexts/ServicesContext';

/**
 * True while the screen has focus and the app is active. It turns false before the app reaches the
 * background, where iOS would ignore a request to restore the brightness.
 */
export function useIsScreenVisible(): boolean {
  const { appState } = useServices();
  const isFocused = useIsFocused();
  const [isActive, setIsActive] = useState(true);

  useEffect(() => appState.subscribeToActiveState(setIsActive), [appState]);

  return isFocused && isActive;
}
