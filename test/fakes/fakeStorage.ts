import type { SignInFlagsService } from '@/src/services/device/signInFlags';
import type { StorageService } from '@/src/services/device/storage';

export function createFakeStorage(items: Map<string, string>): StorageService {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

export function createFakeSignInFlags(): SignInFlagsService {
  let lastUserId: string | null = null;

  return {
    getLastUserId: async () => lastUserId,
    async saveLastUserId(userId) {
      lastUserId = userId;
    },
    async clearLastUserId() {
      lastUserId = null;
    },
  };
}
