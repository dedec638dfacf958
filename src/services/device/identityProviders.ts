import type { IdentityProvider } from '../identityProvider';
import { appleProvider } from './appleProvider';
import { createGoogleProvider } from './googleProvider';

export const deviceIdentityProviders: IdentityProvider[] = [
  appleProvider,
  createGoogleProvider({
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
];
