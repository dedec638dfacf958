import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { SlideInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DAILY_GOAL } from '@/core/progress';
import { playAnswerHaptic } from '@/features/practice/haptics';
import { useTranslate } from '@/i18n/translate';
import { subscribeToLearnEvents } from '@/storage/learnDays';
import { Confetti } from '@/ui/Confetti';
import { layout } from '@/ui/layout';
import { Magpie } from '@/ui/mascots/Magpie';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { useDayStreak } from './useProgress';

const CELEBRATION_DURATION_MS = 3500;

/** Appears over any screen when the goal is reached. It takes no touches, so it interrupts nothing. */
export function GoalCelebration(): ReactNode {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(
    () =>
      subscribeToLearnEvents((learnedCount) => learnedCount === DAILY_GOAL && setIsVisible(true)),
    [],
  );
  useEffect(() => {
    if (!isVisible) return;
    playAnswerHaptic(true);
    const timer = setTimeout(() => setIsVisible(false), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);

  return isVisible && <CelebrationBanner />;
}

function CelebrationBanner(): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const dayStreak = useDayStreak();
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  useAnnouncement(translate('me.goal.reached'));
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop }]}>
      <Confetti />
      <Animated.View entering={SlideInUp} style={[layout.row, styles.banner]}>
        <Magpie pose="cheering" size={64} />
        <View style={layout.fill}>
          <Text variant="title" color="onHighlight">
            {translate('me.goal.reached')}
          </Text>
          <Text color="onHighlight">{translate('me.goal.streak', { count: dayStreak })}</Text>
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  overlay: { paddingHorizontal: spacing.lg, pointerEvents: 'none' },
  banner: { padding: spacing.md, borderRadius: radius.card, backgroundColor: palette.highlight },
}));
