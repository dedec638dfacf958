import { createElement } from 'react';
import { Button } from 'react-native';

import type { Provider } from '@/api/generated/types.gen';
import type { IdentityProvider, ProviderCredential } from '@/services/identityProvider';
import type { TokenStore } from '@/services/tokenStore';

class FakeTokenStore implements TokenStore {
  serializedTokens: string | null = null;

  async readTokens() {
    return this.serializedTokens;
  }

  async writeTokens(serializedTokens: string) {
    this.serializedTokens = serializedTokens;
  }
}

/** The in-memory server signs an ID token in to the account whose `userId` equals it. */
function createFakeProvider(name: Provider, idToken: string) {
  return {
    name,
    Button: ({ onPress }) =>
      createElement(Button, { title: name, accessibilityLabel: name, onPress }),
    checkAvailability: jest.fn(async () => true),
    requestCredential: jest.fn(async (): Promise<ProviderCredential | null> => ({ idToken })),
  } satisfies IdentityProvider;
}

function createFakes() {
  return {
    tokenStore: new FakeTokenStore(),
    google: createFakeProvider('google', 'alice'),
    apple: createFakeProvider('apple', 'bob'),
  };
}

/** They belong to the phone, so they outlive a restart of the app within one test. */
export const accountFakes = createFakes();

beforeEach(() => {
  Object.assign(accountFakes, createFakes());
});

export function createFakeAccountServices() {
  const { apple, google, tokenStore } = accountFakes;
  return { identityProviders: [apple, google], tokenStore };
}
