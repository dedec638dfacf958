import type { IdentityProvider } from '@/services/identityProvider';

export const devIdentityProviders: IdentityProvider[] = [];
