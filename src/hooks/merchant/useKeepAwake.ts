import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '@/src/contexts/ServicesContext';

/** Keeps the display on while the screen has focus. */
export function useKeepAwake(): void {
  const { display } = useServices();
  useFocusEffect(
    useCallback(() => {
      display.keepAwake();
      return () => void display.allowSleep();
    }, [display]),
  );
}
