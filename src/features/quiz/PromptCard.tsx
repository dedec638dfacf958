import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { buildClue } from '@/core/quiz/prompts';
import type { Question } from '@/core/quiz/questions';
import { useExerciseCardColor } from '@/features/practice/ExerciseScreen';
import { useLanguage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { RubyIdiom } from '@/ui/idioms/RubyIdiom';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { idiomSize, spacing } from '@/ui/tokens';

import { ClozeSentence } from './ClozeSentence';

interface PromptCardProps {
  question: Question;
  isAnswered: boolean;
}

export function PromptCard(props: PromptCardProps): ReactNode {
  const backgroundColor = useExerciseCardColor();
  return (
    <Card testID="prompt" style={{ backgroundColor, gap: spacing.sm }}>
      <PromptContent {...props} />
    </Card>
  );
}

function PromptContent({ question: { prompt, idiom }, isAnswered }: PromptCardProps): ReactNode {
  const language = useLanguage();
  const maxWidth = useWindowDimensions().width - 4 * spacing.lg;
  if (prompt.kind === 'idiom') {
    return (
      <View style={layout.center}>
        <RubyIdiom idiom={idiom} size={idiomSize.large} maxWidth={maxWidth} />
      </View>
    );
  }
  if (prompt.kind === 'meaning') {
    const clue = buildClue(idiom, language);
    return (
      <Text variant={clue.language === 'zh-Hant' ? 'study' : 'title'} language={clue.language}>
        {clue.text}
      </Text>
    );
  }
  return (
    <>
      {prompt.kind === 'story' && prompt.headline && (
        <Text variant="label" color="textMuted" language={prompt.headline.language}>
          {prompt.headline.text}
        </Text>
      )}
      <ClozeSentence sentence={prompt.sentence} idiomText={idiom.text} isRevealed={isAnswered} />
      {isAnswered && prompt.translation && (
        <Text variant="caption" color="textMuted" language={prompt.translation.language}>
          {prompt.translation.text}
        </Text>
      )}
    </>
  );
}
