export function createFakeAccountServices() {
  return {
    identityProviders: [],
    tokenStore: {
      readToken: async () => null,
      writeToken: async () => {},
      deleteToken: async () => {},
    },
  };
}
