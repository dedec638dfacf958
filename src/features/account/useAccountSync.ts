import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToResume } from '@/api/connectivity';
import { useSession } from '@/api/session';
import { buildPullQuery } from '@/features/sync/pull';
import { useServices } from '@/services/Services';

import { refreshProfile } from './profile';
import { revokeUnusedTokens } from './sessionTokens';

/** Pulls, and revokes unused tokens, at launch, on return to the foreground and on reconnect. */
export function useAccountSync(): void {
  const { tokenStore } = useServices();
  const session = useSession((state) => state.session);

  useQuery({ ...buildPullQuery(session), notifyOnChangeProps: [] });
  useQuery({
    queryKey: ['profile', session?.userId],
    queryFn: session ? () => refreshProfile().then(() => null) : skipToken,
    notifyOnChangeProps: [],
  });
  useEffect(() => {
    void revokeUnusedTokens(tokenStore);
    return subscribeToResume(() => void revokeUnusedTokens(tokenStore));
  }, [tokenStore]);
}
