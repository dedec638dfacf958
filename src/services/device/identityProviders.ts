import type { IdentityProvider } from '../identityProvider';

export const deviceIdentityProviders: IdentityProvider[] = [];
