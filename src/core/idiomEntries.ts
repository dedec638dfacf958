import type { ContentSource, IdiomDetail, IdiomSummary } from '@/api/generated/types.gen';

import { findTranslation, type Language } from './languages';

/** An idiom's summary, with the rest of its entry once that is loaded. */
export type IdiomEntry = IdiomSummary & Partial<IdiomDetail>;

export interface Attribution {
  part: 'reading' | 'meaning' | 'explanation' | 'polarity' | 'examples' | 'origin';
  source: ContentSource;
}

/**
 * Updates a stored `detail`, which can be months old, from the catalog's `summary`. The Chinese
 * text is left as stored, because `detail.dictionary` credits it.
 */
export function applySummary(detail: IdiomDetail, summary: IdiomSummary): IdiomDetail {
  const { zhuyin, pinyin, alternateReadings, speechText, polarity } = summary;
  return {
    ...detail,
    zhuyin,
    pinyin,
    alternateReadings,
    speechText,
    polarity,
    polaritySource: polarity === detail.polarity ? detail.polaritySource : null,
    meaningByLang: { ...detail.meaningByLang, ...summary.meaningByLang },
  };
}

/** Says who wrote each part of `entry` that a reader of `language` sees. */
export function listAttributions(entry: IdiomEntry, language: Language): Attribution[] {
  const textSource = entry.dictionary === 'quebao' ? 'model' : 'dictionary';
  const sources: [Attribution['part'], ContentSource | null | undefined][] = [
    ['reading', 'dictionary'],
    ['meaning', textSource],
    ['explanation', findTranslation(entry.meaningByLang, language) ? 'model' : null],
    ['polarity', entry.polarity ? entry.polaritySource : null],
    ['examples', entry.examples?.length ? entry.exampleSource : null],
    ['origin', entry.originStory ? textSource : null],
  ];
  return sources.flatMap(([part, source]) => (source ? { part, source } : []));
}
