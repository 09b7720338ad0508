export function createFakeTokenStorage() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => {
      storedToken = token;
    },
    removeToken: async () => {
      storedToken = null;
    },
  };
}
