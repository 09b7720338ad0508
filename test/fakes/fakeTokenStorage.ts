export function createFakeTokenStorage() {
  const tokensByKey = new Map();
  return {
    readToken: async (key) => tokensByKey.get(key) ?? null,
    writeToken: async (key, token) => void tokensByKey.set(key, token),
    removeToken: async (key) => void tokensByKey.delete(key),
  };
}
