import type { SignInFlagsService } from '@/src/services/device/signInFlags';
import type { StorageService } from '@/src/services/device/storage';

const LAST_USER_ID_KEY = 'lastUserId';

/** Session storage belongs to one tab, so tabs that are signed in as different users share nothing. */
export const browserStorage: StorageService = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
  multiRemove: async (keys) => keys.forEach((key) => sessionStorage.removeItem(key)),
};

export const browserSignInFlags: SignInFlagsService = {
  getLastUserId: () => browserStorage.getItem(LAST_USER_ID_KEY),
  saveLastUserId: (userId) => browserStorage.setItem(LAST_USER_ID_KEY, userId),
  clearLastUserId: () => browserStorage.removeItem(LAST_USER_ID_KEY),
};
