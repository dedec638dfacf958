import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, useReducedMotion } from 'react-native-reanimated';

import type { Question } from '@/core/quiz/questions';
import { exerciseStyles } from '@/features/practice/ExerciseScreen';
import { useIsShortScreen } from '@/features/practice/useIsShortScreen';
import { useTranslate } from '@/i18n/translate';
import { Text } from '@/ui/Text';
import { durationMs, MAX_CHROME_FONT_SCALE } from '@/ui/tokens';

import { FeedbackCard } from './FeedbackCard';
import { OptionButton, type OptionState } from './OptionButton';
import { PromptCard } from './PromptCard';

interface QuestionBodyProps {
  question: Question;
  chosenIndex: number | undefined;
  note: string | null;
  onChoose: (optionIndex: number) => void;
}

export function QuestionBody({
  question,
  chosenIndex,
  note,
  onChoose,
}: QuestionBodyProps): ReactNode {
  const { prompt, idiom, options, answerIndex } = question;
  const translate = useTranslate();
  const isShortScreen = useIsShortScreen();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [feedbackOffset, setFeedbackOffset] = useState(0);
  const isAnswered = chosenIndex !== undefined;
  const isCorrect = chosenIndex === answerIndex;
  // The unselected options give way to the feedback, which is longer after a miss.
  const needsHeight = isShortScreen || !isCorrect;

  // The scroll view stops at its end, so this moves only as far as the feedback needs.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: feedbackOffset, animated: !isMotionReduced });
  }, [feedbackOffset, isMotionReduced]);

  function getOptionState(index: number): OptionState {
    if (!isAnswered) return 'open';
    if (index === answerIndex) return 'correct';
    return index === chosenIndex ? 'incorrect' : 'unselected';
  }

  return (
    <ScrollView ref={scrollRef} contentContainerStyle={exerciseStyles.body}>
      <Text
        role="heading"
        variant="heading"
        color="onPrimaryMuted"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {translate(`quiz.instruction.${prompt.kind}`)}
      </Text>
      <PromptCard question={question} isAnswered={isAnswered} />
      {options.map((option, index) => {
        const state = getOptionState(index);
        if (needsHeight && state === 'unselected') return null;
        return (
          <OptionButton
            key={option.id}
            idiom={option}
            isMeaning={prompt.kind === 'idiom'}
            state={state}
            onPress={() => onChoose(index)}
          />
        );
      })}
      {isAnswered && (
        <View
          style={styles.feedback}
          onLayout={({ nativeEvent }) => setFeedbackOffset(nativeEvent.layout.y)}
        >
          <Animated.View entering={FadeInDown.duration(durationMs.normal)}>
            <FeedbackCard idiom={idiom} isCorrect={isCorrect} note={note} />
          </Animated.View>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  feedback: { marginTop: 'auto' },
});
