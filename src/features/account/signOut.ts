import { useSession } from '@/api/session';
import { captureOwnerRecords } from '@/features/sync/rekeying';
import type { TokenStore } from '@/services/tokenStore';
import { createGuestId, prepareOwnerSwitch } from '@/storage/ownerSwitch';

import { revokeUnusedTokens } from './sessionTokens';

/** Starts an empty guest. The account's records and unsent writes stay under its id. */
export function signOut(tokenStore: TokenStore): Promise<void> {
  return switchToGuest(tokenStore, { copiesRecords: false, deletesPreviousOwner: false });
}

export async function switchToGuest(
  tokenStore: TokenStore,
  options: { copiesRecords: boolean; deletesPreviousOwner: boolean },
): Promise<void> {
  const commitSwitch = await prepareOwnerSwitch(createGuestId());
  const storeCopies = options.copiesRecords ? captureOwnerRecords() : undefined;
  useSession.setState({ session: null });
  const saving = commitSwitch(options);
  storeCopies?.();
  await saving;
  void revokeUnusedTokens(tokenStore);
}
