import { deviceTokenStore } from '@/services/device/tokenStore';
import type { TokenStore } from '@/services/tokenStore';

import { isBrowser } from './runtime';

const TOKEN_KEY = 'stubSessionToken';

const stubTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export const devTokenStore = isBrowser ? stubTokenStore : deviceTokenStore;
