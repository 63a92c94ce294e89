import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';

import { useServices } from '@/src/contexts/ServicesContext';

import { useCameraAccess } from './useCameraAccess';

interface CodeScannerOptions {
  /** Fires once each time a code comes into view. */
  onScan: (text: string) => void;
  /** Defers `onScan` while the preview keeps running. A new code still in view fires on resume. */
  isPaused?: boolean;
}

export type CodeScannerState = ReturnType<typeof useCodeScanner>;

/** Returns the `scanner` prop of `CodeScanner`. */
export function useCodeScanner({ onScan, isPaused = false }: CodeScannerOptions) {
  const { Preview } = useServices().camera;
  const { status, requestAccess, reportFailure } = useCameraAccess();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const visibleCodes = useRef(new Set<string>());
  const unreportedCodes = useRef(new Set<string>());
  const [reportRequestCount, requestReport] = useReducer((count: number) => count + 1, 0);

  useFocusEffect(useCallback(() => () => setIsTorchOn(false), []));

  // One code per render: when a frame holds two, onScan can pause before the second is reported.
  const reportNextCode = useEffectEvent(() => {
    const [text] = unreportedCodes.current;
    if (text === undefined) return;
    unreportedCodes.current.delete(text);
    onScan(text);
    if (unreportedCodes.current.size > 0) requestReport();
  });

  useEffect(() => {
    if (!isPaused) reportNextCode();
  }, [isPaused, reportRequestCount]);

  function handleScan(text: string) {
    if (visibleCodes.current.has(text)) return;
    visibleCodes.current.add(text);
    unreportedCodes.current.add(text);
    requestReport();
  }

  function handleCodeLost(text: string) {
    visibleCodes.current.delete(text);
    unreportedCodes.current.delete(text);
  }

  return {
    Preview,
    previewProps: {
      isTorchOn,
      onScan: handleScan,
      onCodeLost: handleCodeLost,
      onError: reportFailure,
    },
    status,
    isFocused,
    requestAccess,
    toggleTorch: () => setIsTorchOn((isOn) => !isOn),
  };
}
