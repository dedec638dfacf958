import { useSession } from '@/api/session';
import type { Services } from '@/services/Services';
import { getOwnerId } from '@/storage/owner';
import { useStorageProblem } from '@/storage/problems';
import { getSyncState, updateSyncState } from '@/storage/syncStates';

import { listStoredTokens } from './sessionTokens';

/** Call this once the owner's records are loaded. */
export async function restoreSession({ tokenStore }: Services): Promise<void> {
  useSession.setState({ session: null });
  const syncState = getSyncState();
  if (!syncState) return;
  // Pulling the whole account again restores a record whose row was corrupt.
  if (useStorageProblem.getState().kind === 'readFailed') updateSyncState({ cursor: 0 });
  const { displayName, tokenId } = syncState;
  const tokens = await listStoredTokens(tokenStore);
  const sessionToken = tokens.find((token) => token.tokenId === tokenId)?.sessionToken;
  if (!sessionToken) return;
  useSession.setState({ session: { userId: getOwnerId(), displayName, sessionToken } });
}
