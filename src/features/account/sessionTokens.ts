// A token stays in the token store until the server has revoked it. It is in use only while the
// owner's sync state names it, so one left by a sign-out or a reinstall signs nobody in.
import { z } from 'zod';

import { logOut } from '@/api/generated/sdk.gen';
import { useSession } from '@/api/session';
import { createMutex } from '@/core/mutex';
import type { TokenStore } from '@/services/tokenStore';

import { assertNoContent, isSessionError } from './authorizedRequest';

const storedTokenSchema = z.object({ tokenId: z.string(), sessionToken: z.string() });

type StoredToken = z.infer<typeof storedTokenSchema>;

const runExclusively = createMutex();

/** An unreadable store counts as empty, since signing in again replaces what it held. */
export async function listStoredTokens(tokenStore: TokenStore): Promise<StoredToken[]> {
  try {
    return storedTokenSchema.array().parse(JSON.parse((await tokenStore.readTokens()) ?? '[]'));
  } catch {
    return [];
  }
}

/** Stores `token`, and keeps it from being revoked as unused until `startSession` has settled. */
export function storeToken(
  tokenStore: TokenStore,
  token: StoredToken,
  startSession: () => Promise<void>,
): Promise<void> {
  return runExclusively(async () => {
    await tokenStore.writeTokens(JSON.stringify([...(await listStoredTokens(tokenStore)), token]));
    await startSession();
  });
}

/** Revokes every stored token but the session's. One that fails stays for the next call. */
export async function revokeUnusedTokens(tokenStore: TokenStore): Promise<void> {
  const unusedTokens = await runExclusively(async () =>
    (await listStoredTokens(tokenStore)).filter(
      ({ sessionToken }) => sessionToken !== useSession.getState().session?.sessionToken,
    ),
  );
  await Promise.allSettled(unusedTokens.map((token) => revokeToken(tokenStore, token)));
}

async function revokeToken(tokenStore: TokenStore, token: StoredToken): Promise<void> {
  try {
    assertNoContent(await logOut({ auth: token.sessionToken }));
  } catch (error) {
    if (!isSessionError(error)) throw error;
  }
  await runExclusively(async () => {
    const tokens = await listStoredTokens(tokenStore);
    const remainingTokens = tokens.filter(({ tokenId }) => tokenId !== token.tokenId);
    if (remainingTokens.length < tokens.length) {
      await tokenStore.writeTokens(JSON.stringify(remainingTokens));
    }
  });
}
