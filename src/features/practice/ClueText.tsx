import type { ReactNode } from 'react';

import type { IdiomSummary } from '@/api/generated/types.gen';
import { buildClue } from '@/core/quiz/prompts';
import { useLanguage } from '@/i18n/translate';
import { IdiomMeaning } from '@/ui/idioms/IdiomMeaning';
import type { ColorName } from '@/ui/palettes';

/** The idiom's meaning, without the idiom itself. */
export function ClueText({ idiom, color }: { idiom: IdiomSummary; color?: ColorName }): ReactNode {
  const { text, language } = buildClue(idiom, useLanguage());
  return (
    <IdiomMeaning idiom={{ meaning: text, meaningByLang: { [language]: text } }} color={color} />
  );
}
