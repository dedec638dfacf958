import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IdiomSummary } from '@/api/generated/types.gen';
import { buildClue } from '@/core/quiz/prompts';
import { ClueText } from '@/features/practice/ClueText';
import { useExerciseCardColor } from '@/features/practice/ExerciseScreen';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import type { ColorName } from '@/ui/palettes';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';
import { OPTION_HEIGHT, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

export type OptionState = 'open' | 'correct' | 'incorrect' | 'unselected';

const MARKS = {
  correct: { icon: CircleCheck, color: 'correctText', labelKey: 'quiz.correctOption' },
  incorrect: { icon: CircleDot, color: 'incorrectText', labelKey: 'quiz.chosenOption' },
  open: null,
  unselected: null,
} as const;

interface OptionButtonProps {
  idiom: IdiomSummary;
  /** Whether the option is the idiom's meaning and not the idiom. A wrong choice shows both. */
  isMeaning: boolean;
  state: OptionState;
  onPress: () => void;
}

export function OptionButton({ idiom, isMeaning, state, onPress }: OptionButtonProps): ReactNode {
  const translate = useTranslate();
  const language = useLanguage();
  const palette = usePalette();
  const backgroundColors = {
    open: useExerciseCardColor(),
    correct: palette.correctSurface,
    incorrect: palette.incorrectSurface,
    unselected: palette.primary,
  };
  const mark = MARKS[state];
  const textColor = state === 'unselected' ? 'onPrimaryMuted' : undefined;
  const showsIdiom = !isMeaning || state === 'incorrect';
  const showsMeaning = isMeaning || state === 'incorrect';
  const labelParts = [
    showsIdiom && idiom.text,
    showsMeaning && buildClue(idiom, language).text,
    mark && translate(mark.labelKey),
  ];
  return (
    <Touchable
      testID="option"
      label={labelParts.filter(Boolean).join(', ')}
      accessibilityLanguage={isMeaning || mark ? undefined : 'zh-TW'}
      disabled={state !== 'open'}
      onPress={onPress}
      style={[layout.row, styles.option, { backgroundColor: backgroundColors[state] }]}
    >
      <View style={layout.fill}>
        {showsIdiom && <Headword idiom={idiom} color={textColor} />}
        {showsMeaning && <ClueText idiom={idiom} color={textColor} />}
      </View>
      {mark && <Icon icon={mark.icon} color={mark.color} size={26} />}
    </Touchable>
  );
}

function Headword({ idiom, color }: { idiom: IdiomSummary; color?: ColorName }): ReactNode {
  const hasPinyin = useLanguage() !== 'zh-Hant';
  return (
    <>
      <Text variant="idiom" color={color} style={styles.headword}>
        {idiom.text}
      </Text>
      {hasPinyin && (
        <Text variant="pinyin" color={color ?? 'textMuted'} style={styles.pinyin}>
          {idiom.pinyin}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: OPTION_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
    borderRadius: radius.option,
  },
  headword: { fontSize: 25, letterSpacing: 3 },
  pinyin: { fontSize: 13, lineHeight: 18 },
});
