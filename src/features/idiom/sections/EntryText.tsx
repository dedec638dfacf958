import type { ReactNode } from 'react';

import { preventLineBreaks } from '@/ui/idioms/IdiomSentence';
import { Text, type TextProps } from '@/ui/Text';

const ZHUYIN_SYLLABLE = /˙?[ㄅ-ㄩ]{1,3}[ˊˇˋ]?/g;

interface EntryTextProps extends Omit<TextProps, 'children'> {
  text: string;
  headword: string;
}

/** Dictionary prose, in which neither `headword` nor a Zhuyin syllable breaks across lines. */
export function EntryText({ text, headword, ...props }: EntryTextProps): ReactNode {
  return (
    <Text variant="study" {...props}>
      {text.replaceAll(headword, preventLineBreaks).replace(ZHUYIN_SYLLABLE, preventLineBreaks)}
    </Text>
  );
}
