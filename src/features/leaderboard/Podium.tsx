import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LeaderboardEntry } from '@/api/generated/types.gen';
import { Avatar } from '@/features/account/Avatar';
import { NicknameText } from '@/features/account/NicknameText';
import { useTranslate } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { Text, type TextProps } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { MAX_CHROME_FONT_SCALE, radius, spacing } from '@/ui/tokens';

import { describeEntry } from './entryLabel';

export const PODIUM_SIZE = 3;
const ENTRY_INDEXES_LEFT_TO_RIGHT = [1, 0, 2];
const AVATAR_SIZE = 52;
const PODIUM_HEIGHT = 223;
const TOP_STEP_HEIGHT = 92;
const STEP_HEIGHT_DIFFERENCE = 15;

/** Continues the header, whose round corners overlap its top. A missing entry is an empty step. */
export function Podium({ entries }: { entries: readonly LeaderboardEntry[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.podium}>
      <View style={styles.overscrollFill} />
      {ENTRY_INDEXES_LEFT_TO_RIGHT.map((index) => {
        const entry = entries[index];
        return entry ? (
          <OccupiedStep key={index} entry={entry} />
        ) : (
          <View key={index} style={styles.column}>
            <View style={styles.emptyAvatar} />
            <View style={[styles.step, { minHeight: getStepHeight(index + 1) }]} />
          </View>
        );
      })}
    </View>
  );
}

function getStepHeight(rank: number): number {
  return TOP_STEP_HEIGHT - (rank - 1) * STEP_HEIGHT_DIFFERENCE;
}

function OccupiedStep({ entry }: { entry: LeaderboardEntry }): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  return (
    <View
      accessible
      role="group"
      aria-label={describeEntry(entry, translate)}
      style={styles.column}
    >
      {entry.rank === 1 && <Icon icon={Crown} color="highlight" isFilled />}
      <Avatar displayName={entry.displayName} size={AVATAR_SIZE} />
      <NicknameText
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        color={entry.isMe ? 'highlight' : 'onPrimary'}
        style={styles.name}
      >
        {entry.isMe ? translate('leaderboard.you') : entry.displayName}
      </NicknameText>
      <View style={[styles.step, { minHeight: getStepHeight(entry.rank) }]}>
        <StepText variant="title" language="en" color="highlight">
          {entry.rank}
        </StepText>
        <StepText variant="label" color="onPrimaryMuted">
          {translate('common.idiomCount', { count: entry.learnedCount })}
        </StepText>
      </View>
    </View>
  );
}

function StepText(props: TextProps): ReactNode {
  return <Text align="center" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} {...props} />;
}

const useStyles = createStyles((palette) => ({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    minHeight: PODIUM_HEIGHT,
    paddingTop: radius.header,
    paddingHorizontal: spacing.xxl,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: palette.primary,
  },
  // iOS lets the list be pulled down, which would open a gap under the header.
  overscrollFill: {
    position: 'absolute',
    top: -1000,
    height: 1000,
    left: 0,
    right: 0,
    backgroundColor: palette.primary,
  },
  column: { flex: 1, alignItems: 'center' },
  name: { maxWidth: '100%', paddingVertical: spacing.xs },
  emptyAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    marginBottom: spacing.xxl,
    borderRadius: radius.round,
    backgroundColor: palette.primaryDark,
  },
  step: {
    alignSelf: 'stretch',
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radius.button,
    borderTopRightRadius: radius.button,
    backgroundColor: palette.primaryDark,
  },
}));
