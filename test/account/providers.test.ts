import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';

import { appleProvider } from '@/services/device/appleProvider';
import { createGoogleProvider } from '@/services/device/googleProvider';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => `${algorithm} of ${text}`,
  randomUUID: () => 'random-value',
}));

describe('Google', () => {
  const provider = createGoogleProvider({ webClientId: 'web' });
  const signInMock = GoogleSignin.signIn as jest.Mock;

  it('returns the ID token and leaves no Google session behind', async () => {
    signInMock.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });

    expect(await provider.requestCredential()).toEqual({ idToken: 'id-token' });
    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('returns null when the dialog is cancelled', async () => {
    signInMock.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await provider.requestCredential()).toBeNull();
  });

  it('is unavailable without an iOS client id or Play services', async () => {
    jest.mocked(GoogleSignin.hasPlayServices).mockRejectedValue(new Error('no Play services'));

    expect(await provider.checkAvailability()).toBe(false);
  });
});

describe('Apple', () => {
  const signInMock = signInAsync as jest.Mock;

  it('gives Apple the hash of the nonce, and the server the nonce', async () => {
    signInMock.mockResolvedValue({ identityToken: 'id-token', authorizationCode: 'code' });

    const credential = await appleProvider.requestCredential();

    expect(signInMock).toHaveBeenCalledWith({
      requestedScopes: [],
      nonce: 'SHA-256 of random-value',
    });
    expect(credential).toEqual({
      idToken: 'id-token',
      nonce: 'random-value',
      authorizationCode: 'code',
    });
  });

  it('returns null when the dialog is cancelled', async () => {
    signInMock.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await appleProvider.requestCredential()).toBeNull();
  });

  it('passes on any other failure', async () => {
    signInMock.mockRejectedValue(new Error('request failed'));

    await expect(appleProvider.requestCredential()).rejects.toThrow('request failed');
  });
});
