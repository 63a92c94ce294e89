import type { StorageService } from './device/storage';

const KEY_PREFIX = 'skaftin/';

/** JSON values in AsyncStorage, keyed by user and cleared at sign-out. */
export function createUserStorageService(storage: StorageService) {
  const getKey = (userId: string, name: string) => `${KEY_PREFIX}${userId}/${name}`;

  return {
    /** `Value` must be the type that `writeValue` stored under `name`. */
    async readValue<Value>(userId: string, name: string): Promise<Value | null> {
      const text = await storage.getItem(getKey(userId, name));
      return text === null ? null : JSON.parse(text);
    },

    writeValue(userId: string, name: string, value: unknown): Promise<void> {
      return storage.setItem(getKey(userId, name), JSON.stringify(value));
    },

    removeValue(userId: string, name: string): Promise<void> {
      return storage.removeItem(getKey(userId, name));
    },

    /** With a `userId` of `null`, removes the values of every user. */
    async clearOtherUsers(userId: string | null): Promise<void> {
      const keys = (await storage.getAllKeys())
        .filter((key) => key.startsWith(KEY_PREFIX))
        .filter((key) => userId === null || !key.startsWith(getKey(userId, '')));
      if (keys.length > 0) await storage.multiRemove(keys);
    },
  };
}
