import { AppState } from 'react-native';

export interface AppStateService {
  /** Fires on return from the background, not after the `inactive` state of a system prompt. */
  subscribeToForeground(listener: () => void): () => void;
  /** Reports `false` in the background, and also in the `inactive` state that precedes it on iOS. */
  subscribeToActiveState(listener: (isActive: boolean) => void): () => void;
}

export const appState: AppStateService = {
  subscribeToForeground(listener) {
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        wasInBackground = true;
      } else if (state === 'active' && wasInBackground) {
        wasInBackground = false;
        listener();
      }
    });
    return () => subscription.remove();
  },

  subscribeToActiveState(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
