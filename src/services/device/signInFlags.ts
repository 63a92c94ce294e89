import * as SecureStore from 'expo-secure-store';

/** SecureStore survives an iOS reinstall, so a saved id selects cached data and never proves sign-in. */
export interface SignInFlagsService {
  getLastUserId(): Promise<string | null>;
  saveLastUserId(userId: string): Promise<void>;
  clearLastUserId(): Promise<void>;
}

// SecureStore keys allow only letters, digits, ".", "-" and "_".
const LAST_USER_ID_KEY = 'skaftin.lastUserId';

export const signInFlags: SignInFlagsService = {
  // The read rejects when the Android keystore was reset; start-up then waits for Firebase Auth.
  getLastUserId: () => SecureStore.getItemAsync(LAST_USER_ID_KEY).catch(() => null),
  saveLastUserId: (userId) => SecureStore.setItemAsync(LAST_USER_ID_KEY, userId),
  clearLastUserId: () => SecureStore.deleteItemAsync(LAST_USER_ID_KEY),
};
