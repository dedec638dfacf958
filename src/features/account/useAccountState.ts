import { useTranslate } from '@/i18n/translate';
import { isGuestId, useOwner } from '@/storage/owner';
import { useAccountProvider } from '@/storage/syncStates';
import { queuedWrites } from '@/storage/writeQueue';

/** Says why there is no session. It has no meaning while there is one. */
export function useSignedOutReason(): 'guest' | 'expired' {
  return useOwner(({ ownerId }) => (isGuestId(ownerId) ? 'guest' : 'expired'));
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
  const provider = useAccountProvider();
  return provider && translate(`account.providers.${provider}`);
}
