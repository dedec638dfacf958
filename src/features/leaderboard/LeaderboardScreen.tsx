import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { LeaderboardRange } from '@/api/generated/types.gen';
import { zLeaderboardRange } from '@/api/generated/zod.gen';
import { type Session, useSession } from '@/api/session';
import { openSignedOutSheet } from '@/features/account/accountNavigation';
import { useSignedOutReason } from '@/features/account/useAccountState';
import { GoToNewsButton } from '@/features/news/GoToNewsButton';
import { getErrorMessageKey } from '@/i18n/errors';
import { useTranslate } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { EmptyState, RetryButton } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { RankList, RankListSkeleton } from './RankList';
import { useLeaderboard } from './useLeaderboard';

export function LeaderboardScreen(): ReactNode {
  const translate = useTranslate();
  const session = useSession((state) => state.session);
  const [range, setRange] = useState<LeaderboardRange>('day');
  return (
    <Screen>
      <Header hasBackButton title={translate('leaderboard.title')} style={styles.header}>
        {session && (
          <SegmentedControl
            backdrop="primary"
            label={translate('leaderboard.range')}
            options={zLeaderboardRange.options.map((value) => ({
              value,
              label: translate(`leaderboard.ranges.${value}`),
            }))}
            value={range}
            onChange={setRange}
          />
        )}
      </Header>
      {session ? <Rankings session={session} range={range} /> : <SignInPrompt />}
    </Screen>
  );
}

function SignInPrompt(): ReactNode {
  const translate = useTranslate();
  const reason = useSignedOutReason();
  return (
    <EmptyState
      pose="cheering"
      title={translate('leaderboard.signIn.title')}
      message={translate('leaderboard.signIn.message')}
    >
      <Button label={translate(`account.${reason}.action`)} onPress={openSignedOutSheet} />
    </EmptyState>
  );
}

function Rankings({ session, range }: { session: Session; range: LeaderboardRange }): ReactNode {
  const translate = useTranslate();
  const isOnline = useIsOnline();
  const { data: leaderboard, error, refetch } = useLeaderboard(session, range);

  if (!leaderboard && !error) return <RankListSkeleton />;
  if (!leaderboard) {
    return (
      <EmptyState
        pose={isOnline ? 'thinking' : 'asleep'}
        title={translate('leaderboard.unavailable.title')}
        message={translate(
          isOnline ? getErrorMessageKey(error) : 'leaderboard.unavailable.offline',
        )}
      >
        <RetryButton onPress={() => refetch()} />
      </EmptyState>
    );
  }
  if (leaderboard.entries.length === 0) {
    return (
      <EmptyState
        title={translate('leaderboard.empty.title')}
        message={translate('leaderboard.empty.message')}
      >
        <GoToNewsButton />
      </EmptyState>
    );
  }
  const staleKey = isOnline ? 'leaderboard.stale.error' : 'leaderboard.stale.offline';
  const staleMessage = error || !isOnline ? translate(staleKey) : undefined;
  return <RankList leaderboard={leaderboard} range={range} staleMessage={staleMessage} />;
}

const styles = StyleSheet.create({
  // The list scrolls under the header's round corners.
  header: { zIndex: 1 },
});
