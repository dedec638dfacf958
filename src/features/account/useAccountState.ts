import { useTranslate } from '@/i18n/translate';
import { isGuestId, useOwner } from '@/storage/owner';
import { useSyncStateField } from '@/storage/syncStates';
import { queuedWrites } from '@/storage/writeQueue';

/** Says why there is no session. It has no meaning while there is one. */
export function useSignedOutReason(): 'guest' | 'expired' | 'deleted' {
  const isGuest = useOwner(({ ownerId }) => isGuestId(ownerId));
  const isDeletionPending = useSyncStateField('isDeletionPending');
  if (isGuest) return 'guest';
  return isDeletionPending ? 'deleted' : 'expired';
}

/** Counts the favorites and wrong items that the server has yet to receive. */
export function useUnsentChangeCount(): number {
  return queuedWrites.useRecords(
    (writes) =>
      [...writes.values()].filter(({ kind }) => kind === 'favorite' || kind === 'wrongItem').length,
  );
}

/** Names the provider of the account on screen, also after its session has expired. */
export function useProviderName(): string | undefined {
  const translate = useTranslate();
  const provider = useSyncStateField('provider');
  return provider && translate(`account.providers.${provider}`);
}
