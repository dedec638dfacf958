import { randomUUID } from 'expo-crypto';

import { logIn } from '@/api/generated/sdk.gen';
import type { LoginRequest, LoginResult } from '@/api/generated/types.gen';
import { useSession } from '@/api/session';
import { enqueueRecordsMissingFrom, storeChangePage } from '@/features/sync/mergedRecords';
import { fetchAllPages } from '@/features/sync/pull';
import { captureOwnerRecords } from '@/features/sync/rekeying';
import type { TokenStore } from '@/services/tokenStore';
import { getOwnerId, isGuestId } from '@/storage/owner';
import { prepareOwnerSwitch } from '@/storage/ownerSwitch';
import { syncStates } from '@/storage/syncStates';

import { revokeUnusedTokens, storeToken } from './sessionTokens';

/** The owner and its records are unchanged if a request fails or `signal` aborts. */
export async function signIn(
  tokenStore: TokenStore,
  request: LoginRequest,
  signal: AbortSignal,
): Promise<void> {
  // This request is not aborted, since a token has to arrive before it can be revoked.
  const { data: login } = await logIn({ body: request });
  const token = { tokenId: randomUUID(), sessionToken: login.sessionToken };
  try {
    await storeToken(tokenStore, token, () => startSession(login, token.tokenId, signal));
  } finally {
    void revokeUnusedTokens(tokenStore);
  }
}

async function startSession(
  { userId, provider, displayName, sessionToken }: LoginResult,
  tokenId: string,
  signal: AbortSignal,
): Promise<void> {
  // The guest's records are merged against the account's notes, which may be only on the server.
  const pages = await fetchAllPages(sessionToken, signal);
  const commitSwitch = userId === getOwnerId() ? undefined : await prepareOwnerSwitch(userId);
  if (signal.aborted) return;

  // Nothing is awaited until the end, so the new owner and the whole merge share one write.
  const isGuest = isGuestId(getOwnerId());
  const mergeGuestRecords = isGuest ? captureOwnerRecords() : undefined;
  const saving = commitSwitch?.({ deletesPreviousOwner: isGuest });
  void syncStates.putRecords([{ provider, displayName, tokenId, cursor: 0 }]);
  pages.forEach(storeChangePage);
  enqueueRecordsMissingFrom(pages);
  mergeGuestRecords?.();
  useSession.setState({ session: { userId, displayName, sessionToken } });
  await saving;
}
