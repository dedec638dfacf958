import type { ReactNode } from 'react';

import type { DictionaryName, IdiomSummary } from '@/api/generated/types.gen';
import { localizeMeaning } from '@/core/languages';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { Text } from '@/ui/Text';

const READING_SOURCES: Record<DictionaryName, string> = {
  idioms: '教育部《成語典》',
  concised: '教育部《國語辭典簡編本》',
  quebao: '教育部《成語典》',
};

/** Credits the ministry, but not for a translated meaning or one written for this app. */
export function DictionaryCredit({ idioms }: { idioms: IdiomSummary[] }): ReactNode {
  const translate = useTranslate();
  const language = useLanguage();
  const titles = new Set(idioms.map((idiom) => READING_SOURCES[idiom.dictionary]));
  const hasMinistryMeanings = idioms.every(
    (idiom) =>
      idiom.dictionary !== 'quebao' && localizeMeaning(idiom, language).language === 'zh-Hant',
  );
  return (
    <Text variant="caption" color="textMuted">
      {translate(hasMinistryMeanings ? 'share.readingAndMeaningCredit' : 'share.readingCredit', {
        dictionaries: [...titles].join('、'),
      })}
    </Text>
  );
}
