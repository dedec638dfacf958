import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Leaderboard, LeaderboardRange } from '@/api/generated/types.gen';
import { useTranslate } from '@/i18n/translate';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { useBottomPadding } from '@/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { radius, spacing } from '@/ui/tokens';

import { Podium, PODIUM_SIZE } from './Podium';
import { OwnRankRow, RankRow, ROW_AVATAR_SIZE } from './RankRows';

const SKELETON_NAME_WIDTHS = ['55%', '35%', '65%', '45%', '60%', '40%'] as const;

interface RankListProps {
  leaderboard: Leaderboard;
  range: LeaderboardRange;
  /** Says why the rankings may be out of date. */
  staleMessage?: string;
}

// The podium scrolls with the list, so that a small phone or large text leaves room for the rows.
export function RankList({ leaderboard, range, staleMessage }: RankListProps): ReactNode {
  const translate = useTranslate();
  const paddingBottom = useBottomPadding();
  const { entries, participantCount } = leaderboard;
  return (
    <>
      <ScrollView key={range} style={styles.scrollView}>
        <Podium entries={entries} />
        <View style={styles.body}>
          {staleMessage !== undefined && <Banner message={staleMessage} />}
          {entries.length > PODIUM_SIZE && (
            <Card style={styles.rows}>
              {entries.slice(PODIUM_SIZE).map((entry, index) => (
                <RankRow key={index} entry={entry} />
              ))}
            </Card>
          )}
          <Text variant="caption" color="textMuted" align="center">
            {translate(`leaderboard.participants.${range}`, { count: participantCount })}
          </Text>
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom }]}>
        <OwnRankRow leaderboard={leaderboard} />
      </View>
    </>
  );
}

export function RankListSkeleton(): ReactNode {
  return (
    <ScrollView scrollEnabled={false} style={styles.scrollView}>
      <Podium entries={[]} />
      <Skeleton style={styles.body}>
        <Card>
          {SKELETON_NAME_WIDTHS.map((width) => (
            <View key={width} style={styles.skeletonRow}>
              <SkeletonBlock width={spacing.xl} height={spacing.lg} />
              <SkeletonBlock width={ROW_AVATAR_SIZE} height={ROW_AVATAR_SIZE} />
              <View style={layout.fill}>
                <SkeletonBlock width={width} height={spacing.lg} />
              </View>
              <SkeletonBlock width={spacing.xl} height={spacing.lg} />
            </View>
          ))}
        </Card>
      </Skeleton>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginTop: -radius.header },
  body: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.lg + radius.option },
  rows: { gap: 0, padding: spacing.sm },
  // The list scrolls under the round corners of the user's own row.
  footer: { marginTop: -radius.option, paddingHorizontal: spacing.lg },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
});
