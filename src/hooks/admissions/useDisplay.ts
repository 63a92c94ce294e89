import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '@/src/contexts/ServicesContext';

/** True while the screen has focus and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { appState } = useServices();
  const isFocused = useIsFocused();
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => appState.subscribeToForeground(() => setIsInForeground(true)), [appState]);
  useEffect(() => appState.subscribeToBackground(() => setIsInForeground(false)), [appState]);
  return isFocused && isInForeground;
}

export function useKeepAwake(): void {
  const { display } = useServices();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (!isVisible) return;
    display.keepAwake();
    return () => void display.allowSleep();
  }, [display, isVisible]);
}

export function useFullBrightness(): void {
  const { display } = useServices();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (!isVisible) return;
    display.maximiseBrightness();
    return () => void display.restoreBrightness();
  }, [display, isVisible]);
}
