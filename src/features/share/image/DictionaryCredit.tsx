import type { ReactNode } from 'react';

import type { IdiomSummary } from '@/api/generated/types.gen';
import { formatDictionaryTitle } from '@/core/dictionaries';
import { localizeMeaning } from '@/core/languages';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { Text } from '@/ui/Text';

/** Credits the ministry, but not for a translated meaning or one written for this app. */
export function DictionaryCredit({ idioms }: { idioms: IdiomSummary[] }): ReactNode {
  const translate = useTranslate();
  const language = useLanguage();
  const titles = new Set(idioms.map((idiom) => formatDictionaryTitle(idiom.dictionary)));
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
