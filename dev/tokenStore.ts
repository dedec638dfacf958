import { deviceTokenStore } from '@/services/device/tokenStore';
import type { TokenStore } from '@/services/tokenStore';

import { isBrowser } from './runtime';

const TOKENS_KEY = 'stubSessionTokens';

const stubTokenStore: TokenStore = {
  readTokens: async () => localStorage.getItem(TOKENS_KEY),
  writeTokens: async (serializedTokens) => localStorage.setItem(TOKENS_KEY, serializedTokens),
};

export const devTokenStore = isBrowser ? stubTokenStore : deviceTokenStore;
