import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../palettes';
import { Text, type TextProps } from '../Text';

const WORD_JOINER = '\u2060';

/** Keeps each clause of `text` on one line: Chinese otherwise breaks between any two characters. */
export function preventLineBreaks(text: string): string {
  return Array.from(text).join(WORD_JOINER).replaceAll(`，${WORD_JOINER}`, '，');
}

interface IdiomSentenceProps extends Pick<TextProps, 'color' | 'style'> {
  sentence: string;
  idiomText: string;
  idiomColor?: ColorName;
}

/** A Chinese sentence in calligraphy, with its idiom marked. */
export function IdiomSentence({
  sentence,
  idiomText,
  idiomColor = 'positiveText',
  ...textProps
}: IdiomSentenceProps): ReactNode {
  return (
    <Text variant="study" {...textProps}>
      {sentence.split(idiomText).map((part, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text variant="study" color={idiomColor} style={styles.idiom}>
              {preventLineBreaks(idiomText)}
            </Text>
          )}
          {part}
        </Fragment>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  idiom: { textDecorationLine: 'underline' },
});
