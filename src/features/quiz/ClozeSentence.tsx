import { Fragment, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BLANK, splitCloze } from '@/core/quiz/prompts';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

const BOX_SIZE = 26;
const BOX_GAP = 2;
/** The gutters, the card's padding and a punctuation mark after the blank. */
const RESERVED_WIDTH = 4 * spacing.lg + 40;
/** A Chinese voice reads the sentence, so the blank is named in Chinese. */
const SPOKEN_BLANK = '（空格）';

interface BlankProps {
  idiomText: string;
  isRevealed: boolean;
}

/** Segments wrap as views, since a view inside `Text` changes its line's height on a phone. */
export function ClozeSentence({
  sentence,
  idiomText,
  isRevealed,
}: BlankProps & { sentence: string }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={isRevealed ? sentence : sentence.replaceAll(idiomText, SPOKEN_BLANK)}
      accessibilityLanguage="zh-TW"
      style={styles.sentence}
    >
      {splitCloze(sentence, idiomText).map((segment, segmentIndex) => (
        <View key={segmentIndex} style={styles.segment}>
          {segment.split(BLANK).map((text, index) => (
            <Fragment key={index}>
              {index > 0 && <Blank idiomText={idiomText} isRevealed={isRevealed} />}
              {text !== '' && (
                <Text variant="study" style={styles.text}>
                  {text}
                </Text>
              )}
            </Fragment>
          ))}
        </View>
      ))}
    </View>
  );
}

function Blank({ idiomText, isRevealed }: BlankProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const characters = Array.from(idiomText);
  const size = Math.min(
    BOX_SIZE * fontScale,
    (width - RESERVED_WIDTH) / characters.length - BOX_GAP,
  );
  return characters.map((character, index) => (
    <View
      key={index}
      style={[styles.box, !isRevealed && styles.emptyBox, { width: size, height: size }]}
    >
      {isRevealed && (
        <Text
          variant="study"
          color="correctText"
          allowFontScaling={false}
          style={{ fontSize: size * 0.92, lineHeight: size }}
        >
          {character}
        </Text>
      )}
    </View>
  ));
}

const useStyles = createStyles((palette) => ({
  sentence: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  segment: { flexDirection: 'row', alignItems: 'center' },
  text: { fontSize: 21, lineHeight: 30 },
  box: { alignItems: 'center', justifyContent: 'center', marginHorizontal: BOX_GAP / 2 },
  emptyBox: { borderWidth: 1.5, borderStyle: 'dashed', borderRadius: 7, borderColor: palette.link },
}));
