import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DAILY_GOAL, type LearnHistory, listRecentCounts } from '@/core/progress';
import { formatDay, formatWeekdayInitial } from '@/i18n/dates';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { useToday } from '@/ui/clock';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { MAX_CHROME_FONT_SCALE, spacing } from '@/ui/tokens';

const DAY_COUNT = 7;
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 92;

export function WeekChart({ history }: { history: LearnHistory }): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const language = useLanguage();
  const today = useToday();
  const days = listRecentCounts(history, today, DAY_COUNT);
  const maxCount = Math.max(DAILY_GOAL, ...days.map((day) => day.learnedCount));
  return (
    <View role="group" aria-label={translate('me.stats.week')} style={styles.chart}>
      {days.map(({ date, learnedCount }) => {
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * learnedCount) / maxCount);
        const countLabel = translate('common.idiomCount', { count: learnedCount });
        const textProps = {
          variant: 'label',
          align: 'center',
          color: date === today ? 'link' : 'textMuted',
          maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE,
        } as const;
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatDay(date, language)}: ${countLabel}`}
            style={styles.day}
          >
            <Text {...textProps} language="en">
              {learnedCount}
            </Text>
            <View style={[styles.bar, learnedCount >= DAILY_GOAL && styles.goalBar, { height }]} />
            <Text {...textProps}>{formatWeekdayInitial(date, language)}</Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  day: { flex: 1, gap: spacing.xs },
  bar: { borderRadius: 10, backgroundColor: palette.primarySurface },
  goalBar: { backgroundColor: palette.highlight },
}));
