import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { type IdentityProvider, PROVIDER_BUTTON_SIZE } from '../identityProvider';

interface GoogleClientIds {
  webClientId?: string;
  iosClientId?: string;
}

export function createGoogleProvider(clientIds: GoogleClientIds): IdentityProvider {
  return {
    name: 'google',

    Button: ({ colorScheme, onPress }) => (
      <GoogleSigninButton
        size={GoogleSigninButton.Size.Wide}
        color={colorScheme}
        style={PROVIDER_BUTTON_SIZE}
        onPress={onPress}
      />
    ),

    async checkAvailability() {
      if (!clientIds.webClientId) return false;
      if (Platform.OS === 'ios') return Boolean(clientIds.iosClientId);
      // The call rejects, and does not resolve to false, on a phone without Play services.
      return GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: false }).catch(
        () => false,
      );
    },

    async requestCredential() {
      GoogleSignin.configure(clientIds);
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      // Android would otherwise sign the next person in to this account without asking.
      await GoogleSignin.signOut();
      const { idToken } = response.data;
      if (!idToken) throw new Error(`no idToken for webClientId ${clientIds.webClientId}`);
      return { idToken };
    },
  };
}
