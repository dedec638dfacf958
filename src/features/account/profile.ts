import { getAccount, updateAccount } from '@/api/generated/sdk.gen';
import { type Session, useSession } from '@/api/session';
import { getSyncState, updateSyncState } from '@/storage/syncStates';

import { findOwnerSession, requireOwnerSession, sendAuthorizedRequest } from './authorizedRequest';

function storeDisplayName(session: Session, displayName: string): void {
  updateSyncState({ displayName });
  useSession.setState({ session: { ...session, displayName } });
}

export async function renameAccount(displayName: string): Promise<void> {
  const session = requireOwnerSession();
  await sendAuthorizedRequest(
    session,
    (auth) => updateAccount({ auth, body: { displayName } }),
    ({ data }) => storeDisplayName(session, data.displayName),
  );
}

/** Fetches the nickname, which another phone or a moderator may have changed. */
export async function refreshProfile(): Promise<void> {
  const session = requireOwnerSession();
  const wasDeletionPending = getSyncState()?.isDeletionPending;
  await sendAuthorizedRequest(
    session,
    (auth) => getAccount({ auth }),
    ({ data }) => {
      // The account still exists, so that deletion request never arrived.
      if (wasDeletionPending) updateSyncState({ isDeletionPending: false });
      const wasRenamedMeanwhile = findOwnerSession() !== session;
      if (wasRenamedMeanwhile || data.displayName === session.displayName) return;
      storeDisplayName(session, data.displayName);
    },
  );
}
