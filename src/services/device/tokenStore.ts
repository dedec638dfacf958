import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { TokenStore } from '../tokenStore';

const TOKENS_KEY = 'sessionTokens';
// iOS can launch the app while the phone is locked, and a backup must not copy a session.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStore: TokenStore = {
  readTokens: () => getItemAsync(TOKENS_KEY, OPTIONS),
  writeTokens: (serializedTokens) => setItemAsync(TOKENS_KEY, serializedTokens, OPTIONS),
};
