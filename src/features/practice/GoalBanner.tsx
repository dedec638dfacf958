import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DAILY_GOAL } from '@/core/progress';
import { useTodayCount } from '@/features/progress/useProgress';
import { useTranslate } from '@/i18n/translate';
import { Landscape } from '@/ui/mascots/Landscape';
import { Magpie } from '@/ui/mascots/Magpie';
import { SpeechBubble } from '@/ui/SpeechBubble';
import { Text } from '@/ui/Text';
import { MAX_CHROME_FONT_SCALE, spacing } from '@/ui/tokens';

import { useIsShortScreen } from './useIsShortScreen';

export function GoalBanner(): ReactNode {
  const translate = useTranslate();
  const mascotSize = useIsShortScreen() ? 80 : 112;
  const remainingCount = DAILY_GOAL - useTodayCount();
  const isReached = remainingCount <= 0;
  return (
    <Landscape style={styles.banner}>
      <Magpie size={mascotSize} pose={isReached ? 'cheering' : 'standing'} />
      <SpeechBubble style={styles.bubble}>
        <Text variant="heading" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {isReached
            ? translate('me.goal.reached')
            : translate('me.goal.remaining', { count: remainingCount })}
        </Text>
      </SpeechBubble>
    </Landscape>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  bubble: { flexShrink: 1, marginTop: spacing.sm },
});
