import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { collectLearnedIdiomIds } from '@/core/progress';
import { useTranslate } from '@/i18n/translate';
import { learnDays } from '@/storage/learnDays';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { MAX_CHROME_FONT_SCALE, spacing } from '@/ui/tokens';

import { useDayStreak, useTodayCount } from './useProgress';
import { WeekChart } from './WeekChart';

export function StatsCard(): ReactNode {
  const translate = useTranslate();
  const history = learnDays.useRecords();
  const dayStreak = useDayStreak();
  const todayCount = useTodayCount();
  const totalCount = useMemo(() => collectLearnedIdiomIds(history).size, [history]);
  return (
    <Card>
      <View style={styles.statistics}>
        <Statistic value={dayStreak} label={translate('me.stats.streak')} />
        <Statistic value={todayCount} label={translate('me.stats.today')} />
        <Statistic value={totalCount} label={translate('me.stats.total')} />
      </View>
      <WeekChart history={history} />
    </Card>
  );
}

function Statistic({ value, label }: { value: number; label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={`${label}: ${value}`} style={layout.fill}>
      <Text
        variant="display"
        language="en"
        color="link"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {value}
      </Text>
      <Text variant="label" color="textMuted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', gap: spacing.sm },
});
