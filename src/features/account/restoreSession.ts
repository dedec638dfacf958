import { useSession } from '@/api/session';
import type { Services } from '@/services/Services';
import { getOwnerId } from '@/storage/owner';
import { getSyncState } from '@/storage/syncStates';

import { listStoredTokens } from './sessionTokens';

/** Call this once the owner's records are loaded. */
export async function restoreSession({ tokenStore }: Services): Promise<void> {
  useSession.setState({ session: null });
  const syncState = getSyncState();
  if (!syncState) return;
  const { displayName, tokenId } = syncState;
  const tokens = await listStoredTokens(tokenStore);
  const sessionToken = tokens.find((token) => token.tokenId === tokenId)?.sessionToken;
  if (!sessionToken) return;
  useSession.setState({ session: { userId: getOwnerId(), displayName, sessionToken } });
}
