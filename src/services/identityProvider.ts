import type { ComponentType } from 'react';

import type { LoginRequest, Provider } from '@/api/generated/types.gen';

/** The size of Google's wide button, which cannot be restyled. Apple's is given the same. */
export const PROVIDER_BUTTON_SIZE = { width: '100%', maxWidth: 312, height: 48 } as const;

export type ProviderCredential = Omit<LoginRequest, 'provider'>;

export interface ProviderButtonProps {
  colorScheme: 'light' | 'dark';
  onPress: () => void;
}

export interface IdentityProvider {
  name: Provider;
  Button: ComponentType<ProviderButtonProps>;
  checkAvailability: () => Promise<boolean>;
  /** Shows the provider's own dialog, and resolves to null when the user cancels it. */
  requestCredential: () => Promise<ProviderCredential | null>;
}
