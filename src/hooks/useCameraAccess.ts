import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/src/contexts/ServicesContext';
import type { CameraPermission } from '@/src/services/device/camera';

export type CameraStatus = CameraPermission | 'checking' | 'failed';

/** Tracks whether the camera can be used. The permission can change while the app is away. */
export function useCameraAccess() {
  const { appState, camera, systemSettings } = useServices();
  const [status, setStatus] = useState<CameraStatus>('checking');

  const reportFailure = useCallback(() => setStatus('failed'), []);

  useFocusEffect(
    useCallback(() => {
      const checkPermission = () => void camera.getPermission().then(setStatus, reportFailure);
      checkPermission();
      return appState.subscribeToForeground(checkPermission);
    }, [appState, camera, reportFailure]),
  );

  function requestAccess() {
    camera.requestPermission().then(setStatus, reportFailure);
  }

  function openSettings() {
    // If Settings does not open, the message on screen still says where to go.
    systemSettings.openSettings().catch(() => undefined);
  }

  return { status, requestAccess, openSettings, reportFailure };
}
