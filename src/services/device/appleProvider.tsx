import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { type IdentityProvider, PROVIDER_BUTTON_SIZE } from '../identityProvider';

const CORNER_RADIUS = 4;
const cancellationSchema = z.object({ code: z.literal('ERR_REQUEST_CANCELED') });

export const appleProvider: IdentityProvider = {
  name: 'apple',

  Button: ({ colorScheme, onPress }) => (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle[colorScheme === 'dark' ? 'WHITE' : 'BLACK']}
      cornerRadius={CORNER_RADIUS}
      style={PROVIDER_BUTTON_SIZE}
      onPress={onPress}
    />
  ),

  checkAvailability: isAvailableAsync,

  async requestCredential() {
    const nonce = randomUUID();
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        requestedScopes: [],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      if (!identityToken) throw new Error('signInAsync returned no identityToken');
      return { idToken: identityToken, nonce, authorizationCode };
    } catch (error) {
      if (cancellationSchema.safeParse(error).success) return null;
      throw error;
    }
  },
};
