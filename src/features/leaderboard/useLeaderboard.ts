import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useIsForeground, useIsOnline } from '@/api/connectivity';
import { getLeaderboard } from '@/api/generated/sdk.gen';
import type { Leaderboard, LeaderboardRange } from '@/api/generated/types.gen';
import { queryClient } from '@/api/queryClient';
import type { Session } from '@/api/session';
import { expireSession, sendAuthorizedRequest } from '@/features/account/authorizedRequest';
import { useServices } from '@/services/Services';
import { useSettings } from '@/storage/settings';
import { useToday } from '@/ui/clock';

import { subscribeToLiveUpdates } from './liveUpdates';

const QUERY_NAME = 'leaderboard';

/** A request in flight is not cancelled, or a slow network would never finish one. */
async function reloadLeaderboard(): Promise<void> {
  const filters = { queryKey: [QUERY_NAME] };
  const options = { cancelRefetch: false };
  // That request may predate the change, so another follows it.
  if (queryClient.isFetching(filters) > 0) await queryClient.invalidateQueries(filters, options);
  await queryClient.invalidateQueries(filters, options);
}

/** Loads the rankings, and keeps them live while the screen is in view. */
export function useLeaderboard(
  session: Session,
  range: LeaderboardRange,
): UseQueryResult<Leaderboard> {
  const { apiUrl } = useServices();
  const date = useToday();
  const student = useSettings((settings) => settings.studentMode);
  const isLive = [useIsFocused(), useIsForeground(), useIsOnline()].every(Boolean);

  useEffect(() => {
    if (!isLive) return;
    return subscribeToLiveUpdates({
      apiUrl,
      sessionToken: session.sessionToken,
      onChange: () => void reloadLeaderboard(),
      onUnauthorized: () => expireSession(session),
    });
  }, [apiUrl, isLive, session]);

  const query = { range, date, student };
  return useQuery({
    queryKey: [QUERY_NAME, session.userId, query],
    queryFn: () =>
      sendAuthorizedRequest(
        session,
        (auth) => getLeaderboard({ auth, query }),
        ({ data }) => data,
      ),
  });
}
