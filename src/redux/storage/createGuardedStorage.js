/**
 * Refuses to write a key whose read has failed. redux-persist starts such a slice from its
 * initial state, and would overwrite a value that the next start can still restore.
 */
export function createGuardedStorage(storage) {
  const unreadKeys = new Set();

  return {
    async getItem(key) {
      try {
        return await storage.getItem(key);
      } catch (error) {
        unreadKeys.add(key);
        throw error;
      }
    },

    async setItem(key, value) {
      if (unreadKeys.has(key)) {
        throw new Error(`Cannot overwrite ${key}, whose read has failed`);
      }
      await storage.setItem(key, value);
    },

    async discardUnreadValues() {
      const keys = [...unreadKeys];
      unreadKeys.clear();

      await Promise.all(keys.map(key => storage.setItem(key, '')));
    },
  };
}
