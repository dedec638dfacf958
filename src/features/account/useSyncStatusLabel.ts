import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/api/session';
import { buildPullQuery } from '@/features/sync/pull';
import { useTranslate } from '@/i18n/translate';

import { useSignedOutReason, useUnsentChangeCount } from './useAccountState';

export function useSyncStatusLabel(): string {
  const translate = useTranslate();
  const session = useSession((state) => state.session);
  const isGuest = useSignedOutReason() === 'guest';
  const unsentChangeCount = useUnsentChangeCount();
  const { status } = useQuery({ ...buildPullQuery(session), enabled: false });

  if (!session) return translate(isGuest ? 'account.status.local' : 'account.status.expired');
  if (unsentChangeCount > 0 || status === 'error') return translate('account.status.waiting');
  return translate(status === 'pending' ? 'account.status.syncing' : 'account.status.synced');
}
