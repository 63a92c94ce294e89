import { useEffect } from 'react';
import { useServices } from '@/src/contexts/ServicesContext';
import { useIsScreenVisible } from './useIsScreenVisible';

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
