import { router } from 'expo-router';

import { getSyncState } from '@/storage/syncStates';

/** Opens the next step for an owner without a session: finishing a deletion, or signing in. */
export function openSignedOutSheet(): void {
  if (getSyncState()?.isDeletionPending) openDeleteAccountSheet();
  else router.navigate('/sheets/sign-in');
}

export function openDeleteAccountSheet(): void {
  router.navigate('/sheets/delete-account');
}

export function openNicknameSheet(): void {
  router.navigate('/sheets/nickname');
}
