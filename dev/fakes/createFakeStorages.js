const TOKENS_KEY = 'keychain';
const REVOCATIONS_KEY = 'keychain:revocations';

export function createFakeKeyValueStorage() {
  const values = new Map();

  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },

    getEntries: () => Object.fromEntries(values),
  };
}

export function createFakeTokenStorage(storage = createFakeKeyValueStorage()) {
  return {
    readTokens: async () => JSON.parse(await storage.getItem(TOKENS_KEY)),
    writeTokens: ({ accessToken, refreshToken }) =>
      storage.setItem(
        TOKENS_KEY,
        JSON.stringify({ accessToken, refreshToken }),
      ),
    clearTokens: () => storage.removeItem(TOKENS_KEY),

    readPendingRevocations: async () =>
      JSON.parse(await storage.getItem(REVOCATIONS_KEY)) ?? [],
    writePendingRevocations: entries =>
      storage.setItem(REVOCATIONS_KEY, JSON.stringify(entries)),
  };
}
