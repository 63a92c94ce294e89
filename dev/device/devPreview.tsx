import { useState } from 'react';

import type { CameraService } from '@/src/services/device/camera';
import { CameraPreview, type CameraPreviewProps } from '@/src/services/device/CameraPreview';

import { CameraScene } from './CameraScene';

/** With `optional`, a camera that fails to start is replaced by a picture instead of an error. */
export type CameraUse = 'required' | 'optional' | 'none';

/** Combines the real camera with `SimulatedPreview`, which delivers simulated scans. */
export function createDevPreview(SimulatedPreview: CameraService['Preview'], cameraUse: CameraUse) {
  return function DevPreview(props: CameraPreviewProps) {
    const [hasCamera, setHasCamera] = useState(cameraUse !== 'none');
    const handleError = cameraUse === 'required' ? props.onError : () => setHasCamera(false);

    return (
      <>
        {hasCamera ? <CameraPreview {...props} onError={handleError} /> : <CameraScene />}
        <SimulatedPreview {...props} />
      </>
    );
  };
}
