import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export type HapticKind = 'selection' | 'success' | 'warning' | 'error';

export interface HapticsService {
  /** Never throws: feedback must not interrupt the action that it accompanies. */
  playHaptic(kind: HapticKind): void;
}

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: HapticsService = {
  playHaptic(kind) {
    HAPTIC_PLAYERS[kind]().catch(() => undefined);
  },
};
