import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

/** Calls apply in order and never reject: a code is still readable at normal brightness. */
export interface DisplayService {
  maximiseBrightness(): Promise<void>;
  restoreBrightness(): Promise<void>;
  keepAwake(): Promise<void>;
  allowSleep(): Promise<void>;
}

const KEEP_AWAKE_TAG = 'skaftin';

export function createDisplayService(): DisplayService {
  let savedBrightness: number | null = null;
  let queue = Promise.resolve();

  // Overlapping calls could otherwise save full brightness as the level to restore.
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    queue = queue.then(operation).catch(() => undefined);
    return queue;
  }

  async function maximiseBrightness() {
    savedBrightness ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  }

  async function restoreBrightness() {
    if (savedBrightness === null) return;
    // restoreSystemBrightnessAsync does nothing on iOS.
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else await Brightness.setBrightnessAsync(savedBrightness);
    savedBrightness = null;
  }

  return {
    maximiseBrightness: () => enqueueOperation(maximiseBrightness),
    restoreBrightness: () => enqueueOperation(restoreBrightness),
    keepAwake: () => enqueueOperation(() => activateKeepAwakeAsync(KEEP_AWAKE_TAG)),
    allowSleep: () => enqueueOperation(() => deactivateKeepAwake(KEEP_AWAKE_TAG)),
  };
}
