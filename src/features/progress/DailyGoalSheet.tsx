import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DAILY_GOAL } from '@/core/progress';
import { useTranslate } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { navigateBack } from '@/ui/navigation';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { ProgressRing } from './ProgressRing';
import { useTodayCount } from './useProgress';

export function DailyGoalSheet(): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const learnedCount = useTodayCount();
  return (
    <Sheet
      title={translate('me.goal.title')}
      footer={<Button label={translate('common.gotIt')} onPress={navigateBack} />}
    >
      <View style={styles.progress}>
        <ProgressRing learnedCount={learnedCount} size={84} />
        <Text variant="heading" color="onPrimary" style={layout.fill}>
          {learnedCount >= DAILY_GOAL
            ? translate('me.goal.reached')
            : translate('me.goal.remaining', { count: DAILY_GOAL - learnedCount })}
        </Text>
      </View>
      <View>
        <ListRow icon={BookOpen} tint="positive" title={translate('me.goal.byDetail')} />
        <ListRow icon={CircleCheck} tint="correct" title={translate('me.goal.byQuiz')} />
        <ListRow icon={Grid3x3} title={translate('me.goal.byCrossword')} />
      </View>
      <Text color="textMuted">{translate('me.goal.rule')}</Text>
    </Sheet>
  );
}

const useStyles = createStyles((palette) => ({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: palette.primary,
  },
}));
