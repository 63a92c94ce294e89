import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { parseStudentPayload } from '@skaftin/domain/qrPayload';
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

/** An entry code that refreshes while it is in view still counts as one code. */
function getCodeKey(text: string): string {
  return parseStudentPayload(text)?.userId ?? text;
}

/** Returns the `scanner` prop of `CodeScanner`. */
export function useCodeScanner({ onScan, isPaused = false }: CodeScannerOptions) {
  const { Preview } = useServices().camera;
  const { reportFailure, ...cameraAccess } = useCameraAccess();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const visibleTextByKey = useRef(new Map<string, string>());
  const reportedKeys = useRef(new Set<string>());
  const [reportRequestCount, requestReport] = useReducer((count: number) => count + 1, 0);

  useFocusEffect(useCallback(() => () => setIsTorchOn(false), []));

  // One code per render: when a frame holds two, onScan can pause before the second is reported.
  const reportNextCode = useEffectEvent(() => {
    const nextCode = [...visibleTextByKey.current].find(([key]) => !reportedKeys.current.has(key));
    if (!nextCode) return;
    const [key, text] = nextCode;
    reportedKeys.current.add(key);
    onScan(text);
    if (reportedKeys.current.size < visibleTextByKey.current.size) requestReport();
  });

  useEffect(() => {
    if (!isPaused) reportNextCode();
  }, [isPaused, reportRequestCount]);

  function handleScan(text: string) {
    const key = getCodeKey(text);
    if (!visibleTextByKey.current.has(key)) requestReport();
    visibleTextByKey.current.set(key, text);
  }

  function handleCodeLost(text: string) {
    const key = getCodeKey(text);
    if (visibleTextByKey.current.get(key) !== text) return;
    visibleTextByKey.current.delete(key);
    reportedKeys.current.delete(key);
  }

  return {
    Preview,
    previewProps: {
      isTorchOn,
      onScan: handleScan,
      onCodeLost: handleCodeLost,
      onError: reportFailure,
    },
    ...cameraAccess,
    isFocused,
    toggleTorch: () => setIsTorchOn((isOn) => !isOn),
  };
}
