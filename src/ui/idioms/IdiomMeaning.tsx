import type { ReactNode } from 'react';

import type { IdiomSummary } from '@/api/generated/types.gen';
import { localizeMeaning } from '@/core/languages';
import { useLanguage } from '@/i18n/translate';

import { Text, type TextProps } from '../Text';

interface IdiomMeaningProps extends Pick<TextProps, 'color' | 'style' | 'numberOfLines' | 'align'> {
  idiom: Pick<IdiomSummary, 'meaning' | 'meaningByLang'>;
}

/** The meaning in the interface language, or the Chinese one, in calligraphy, without that. */
export function IdiomMeaning({ idiom, ...textProps }: IdiomMeaningProps): ReactNode {
  const { text, language } = localizeMeaning(idiom, useLanguage());
  return (
    <Text
      variant={language === 'zh-Hant' ? 'studySmall' : 'body'}
      language={language}
      {...textProps}
    >
      {text}
    </Text>
  );
}
