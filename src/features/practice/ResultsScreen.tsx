import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTranslate } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Confetti } from '@/ui/Confetti';
import { layout } from '@/ui/layout';
import { Landscape } from '@/ui/mascots/Landscape';
import { Magpie } from '@/ui/mascots/Magpie';
import { Text } from '@/ui/Text';
import { MAX_CHROME_FONT_SCALE, spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { ExerciseScreen, exerciseStyles } from './ExerciseScreen';
import { useIsShortScreen } from './useIsShortScreen';

interface ResultsScreenProps {
  exerciseName: string;
  title: string;
  message: string;
  isCelebration: boolean;
  /** When there are any, reviewing them is the main action and `action` the secondary one. */
  missedIdiomIds?: string[];
  action: { label: string; onPress: () => void };
  children: ReactNode;
}

export function ResultsScreen({
  exerciseName,
  title,
  message,
  isCelebration,
  missedIdiomIds = [],
  action,
  children,
}: ResultsScreenProps): ReactNode {
  const translate = useTranslate();
  const mascotSize = useIsShortScreen() ? 84 : 116;
  useAnnouncement(`${title} ${message}`);

  function reviewMisses(): void {
    router.replace({ pathname: '/review', params: { idiomIds: missedIdiomIds.join(',') } });
  }

  return (
    <ExerciseScreen
      header={
        <Text
          variant="title"
          color="onPrimary"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={layout.fill}
        >
          {exerciseName}
        </Text>
      }
      footer={
        missedIdiomIds.length > 0 ? (
          <>
            <Button
              label={translate('practice.reviewMisses', { count: missedIdiomIds.length })}
              onPress={reviewMisses}
            />
            <Button variant="primary" size="compact" {...action} />
          </>
        ) : (
          <Button {...action} />
        )
      }
    >
      <ScrollView contentContainerStyle={exerciseStyles.body}>
        <Landscape style={styles.picture}>
          <Magpie pose={isCelebration ? 'cheering' : 'standing'} size={mascotSize} />
        </Landscape>
        <View style={styles.summary}>
          <Text
            role="heading"
            variant="display"
            color="highlight"
            align="center"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {title}
          </Text>
          <Text color="onPrimary" align="center">
            {message}
          </Text>
        </View>
        {children}
      </ScrollView>
      {isCelebration && <Confetti />}
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', paddingTop: spacing.lg, paddingBottom: spacing.xs },
  summary: { gap: spacing.xs, paddingVertical: spacing.sm },
});
