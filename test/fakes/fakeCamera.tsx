import { useLayoutEffect, useRef, type RefObject } from 'react';
import { View } from 'react-native';

import type { CameraPermission, CameraService } from '@/src/services/device/camera';
import type { CameraPreviewProps } from '@/src/services/device/CameraPreview';

export const CAMERA_PREVIEW_TEST_ID = 'camera-preview';

export function createFakeCamera() {
  const previews = new Set<RefObject<CameraPreviewProps>>();
  let permission: CameraPermission = 'granted';
  let promptAnswer: CameraPermission = 'granted';
  let visibleText: string | null = null;

  /** Takes the current code out of view. */
  function removeCode() {
    const text = visibleText;
    visibleText = null;
    if (text !== null) previews.forEach((preview) => preview.current.onCodeLost(text));
  }

  /** Reports one more frame of the code that is still in view. */
  function repeatScan() {
    const text = visibleText;
    if (text !== null) previews.forEach((preview) => preview.current.onScan(text));
  }

  /** Takes any code out of view, then holds `text` in view. Throws when no preview is mounted. */
  function scan(text: string) {
    if (previews.size !== 1) {
      throw new Error(`scan requires exactly 1 mounted camera preview, found ${previews.size}`);
    }
    removeCode();
    visibleText = text;
    repeatScan();
  }

  /** Changes the visible code without a gap, as an entry code does when it refreshes. */
  function replaceCode(text: string) {
    previews.forEach((preview) => preview.current.onScan(text));
    removeCode();
    visibleText = text;
  }

  function Preview(props: CameraPreviewProps) {
    const propsRef = useRef(props);
    useLayoutEffect(() => {
      propsRef.current = props;
    });
    useLayoutEffect(() => {
      previews.add(propsRef);
      return () => {
        removeCode();
        previews.delete(propsRef);
      };
    }, []);
    return <View testID={CAMERA_PREVIEW_TEST_ID} />;
  }

  const service: CameraService = {
    Preview,
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined' || permission === 'denied') permission = promptAnswer;
      return permission;
    },
  };

  return {
    service,
    scan,
    repeatScan,
    replaceCode,
    removeCode,
    failCamera: () => previews.forEach((preview) => preview.current.onError()),
    isCameraMounted: () => previews.size > 0,
    isTorchOn: () => [...previews].some((preview) => preview.current.isTorchOn),
    setCameraPermission(value: CameraPermission) {
      permission = value;
    },
    setCameraPromptAnswer(value: CameraPermission) {
      promptAnswer = value;
    },
  };
}
