import { deleteAccount } from '@/api/generated/sdk.gen';
import type { Session } from '@/api/session';
import type { TokenStore } from '@/services/tokenStore';
import { getOwnerId } from '@/storage/owner';
import { flushRows } from '@/storage/rowWriter';
import { getSyncState, updateSyncState } from '@/storage/syncStates';

import {
  assertNoContent,
  expireSession,
  findOwnerSession,
  isRevocationError,
  isSessionError,
  requireOwnerSession,
} from './authorizedRequest';
import { switchToGuest } from './signOut';

export async function deleteAccountAndSignOut(
  tokenStore: TokenStore,
  { keepsLocalData }: { keepsLocalData: boolean },
): Promise<void> {
  const userId = getOwnerId();
  const isAlreadyDeleted = getSyncState()?.isDeletionPending && !findOwnerSession();
  if (!isAlreadyDeleted) await requestDeletion(requireOwnerSession());
  if (getOwnerId() !== userId) throw new Error(`${userId} was signed out during its deletion`);
  await switchToGuest(tokenStore, { copiesRecords: keepsLocalData, deletesPreviousOwner: true });
}

async function requestDeletion(session: Session): Promise<void> {
  const wasPending = getSyncState()?.isDeletionPending;
  updateSyncState({ isDeletionPending: true });
  await flushRows();
  try {
    assertNoContent(await deleteAccount({ auth: session.sessionToken }));
  } catch (error) {
    if (!isSessionError(error)) throw error;
    // An earlier request, whose answer was lost, deleted the account and with it the session.
    if (wasPending && isRevocationError(error)) return;
    updateSyncState({ isDeletionPending: false });
    expireSession(session);
    throw error;
  }
}
