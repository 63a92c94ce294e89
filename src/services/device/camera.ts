import { Camera, type PermissionResponse } from 'expo-camera';
import type { ComponentType } from 'react';

import { CameraPreview, type CameraPreviewProps } from './CameraPreview';

/** `denied` can be asked again; `blocked` can be granted only in the system settings. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CameraService {
  /** Fills its parent. Only one preview works at a time. */
  Preview: ComponentType<CameraPreviewProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
}

function toCameraPermission({
  granted,
  canAskAgain,
  status,
}: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  if (!canAskAgain) return 'blocked';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

export const camera: CameraService = {
  Preview: CameraPreview,
  getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toCameraPermission(await Camera.requestCameraPermissionsAsync()),
};
