import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Leaderboard, LeaderboardEntry, OwnRank } from '@/api/generated/types.gen';
import { countIdiomsToNextRank } from '@/core/scores';
import { openNicknameSheet } from '@/features/account/accountNavigation';
import { Avatar } from '@/features/account/Avatar';
import { NicknameText } from '@/features/account/NicknameText';
import { useTranslate } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { MAX_CHROME_FONT_SCALE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { describeEntry } from './entryLabel';

export const ROW_AVATAR_SIZE = 36;
const OWN_ROW_BORDER_WIDTH = 2;

export function RankRow({ entry }: { entry: LeaderboardEntry }): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  return (
    <View
      accessible
      role="group"
      aria-label={describeEntry(entry, translate)}
      style={[styles.row, entry.isMe && styles.highlighted]}
    >
      <RankCells entry={entry}>
        <NicknameText numberOfLines={2}>{entry.displayName}</NicknameText>
      </RankCells>
    </View>
  );
}

/** The user's own rank, which stays in view under the list and leads to the nickname sheet. */
export function OwnRankRow({ leaderboard }: { leaderboard: Leaderboard }): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const ownRank = leaderboard.me;
  const count = countIdiomsToNextRank(leaderboard);
  const rankedCaption = count
    ? translate('leaderboard.nextRank', { count })
    : translate('leaderboard.you');
  const description = describeEntry({ ...ownRank, isMe: true }, translate);
  useAnnouncement(description);
  return (
    <Touchable
      label={`${description}, ${translate('account.nickname.edit')}`}
      style={[styles.row, styles.highlighted, styles.ownRow]}
      onPress={openNicknameSheet}
    >
      <RankCells entry={ownRank}>
        <View style={layout.row}>
          <NicknameText
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={layout.shrink}
          >
            {ownRank.displayName}
          </NicknameText>
          <Icon icon={Pencil} color="link" size={14} />
        </View>
        <Text variant="label" color="link" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {ownRank.rank === null ? description : rankedCaption}
        </Text>
      </RankCells>
    </Touchable>
  );
}

function RankCells({ entry, children }: { entry: OwnRank; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Text
        variant="heading"
        language="en"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.rank}
      >
        {entry.rank ?? '–'}
      </Text>
      <Avatar displayName={entry.displayName} size={ROW_AVATAR_SIZE} />
      <View style={layout.fill}>{children}</View>
      <Text variant="heading" language="en" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {entry.learnedCount}
      </Text>
    </>
  );
}

const useStyles = createStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.button,
  },
  highlighted: { backgroundColor: palette.primarySurface },
  // Its columns line up with those of the rows inside the list's card.
  ownRow: {
    paddingLeft: 2 * spacing.sm - OWN_ROW_BORDER_WIDTH,
    paddingRight: spacing.sm + spacing.md - OWN_ROW_BORDER_WIDTH,
    borderWidth: OWN_ROW_BORDER_WIDTH,
    borderRadius: radius.option,
    borderColor: palette.link,
  },
  rank: { minWidth: 28 },
}));
