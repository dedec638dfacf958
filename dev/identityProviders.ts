import { createElement } from 'react';
import { Platform } from 'react-native';

import type { Provider } from '@/api/generated/types.gen';
import type { IdentityProvider } from '@/services/identityProvider';

import { StubProviderButton } from './StubProviderButton';

/** The dev server accepts any ID token, and gives one fixed account for each provider. */
function createStubProvider(name: Provider): IdentityProvider {
  return {
    name,
    Button: (props) => createElement(StubProviderButton, { ...props, name }),
    checkAvailability: async () => name === 'google' || Platform.OS !== 'android',
    requestCredential: async () => ({ idToken: 'stub-id-token' }),
  };
}

export const devIdentityProviders = [createStubProvider('apple'), createStubProvider('google')];
