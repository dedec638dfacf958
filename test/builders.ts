import type { IdiomDetail, NewsStory } from '@/api/generated/types.gen';
import type { Favorite } from '@/core/favorites';

export function buildIdiom(overrides: Partial<IdiomDetail> = {}): IdiomDetail {
  const { text = '未雨綢繆', meaning = '事情發生以前，先做好準備。' } = overrides;
  return {
    id: text,
    text,
    zhuyin: 'ㄨㄟˋ ㄩˇ ㄔㄡˊ ㄇㄡˊ',
    pinyin: 'wèi yǔ chóu móu',
    alternateReadings: [],
    meaning,
    meaningByLang: { en: 'To get ready before trouble comes.' },
    polarity: 'positive',
    speechText: null,
    mainEntryId: null,
    synonyms: [],
    dictionary: 'idioms',
    dictRef: '教育部《成語典》 2020_20260929',
    dictionaryVersion: '2020_20260929',
    senses: [{ meaning, usage: null }],
    definition: null,
    polaritySource: 'model',
    examples: [],
    examplesByLang: {},
    exampleSource: 'model',
    originSource: null,
    originStory: null,
    commonErrorNote: null,
    antonyms: [],
    otherMainEntryIds: [],
    ...overrides,
  };
}

export const POSITIVE_IDIOM = buildIdiom();

export const NEGATIVE_IDIOM = buildIdiom({
  text: '杯水車薪',
  zhuyin: 'ㄅㄟ ㄕㄨㄟˇ ㄐㄩ ㄒㄧㄣ',
  pinyin: 'bēi shuǐ jū xīn',
  meaning: '力量太小，解決不了問題。',
  meaningByLang: { en: 'Far too little to solve the problem.' },
  polarity: 'negative',
});

export function buildNewsStory(overrides: Partial<NewsStory> = {}): NewsStory {
  return {
    id: 'story-1',
    date: '2027-01-09',
    category: 'society',
    sensitive: false,
    status: 'live',
    createdAt: Date.UTC(2027, 0, 9),
    sourceName: '範例日報',
    sourceAuthor: null,
    sourceUrl: 'https://example.com/news/pumping-stations',
    headline: '颱風季前，市府增設十二座抽水站',
    headlineByLang: { en: 'City adds twelve pumping stations' },
    summaryByLang: { 'zh-Hant': '抽水站將在五月前完工。', en: 'The stations open by May.' },
    positiveIdiomId: '未雨綢繆',
    positiveText: '市府未雨綢繆，趕在颱風來臨前補強排水。',
    positiveTextByLang: { en: 'The city is getting ready before the storms.' },
    negativeIdiomId: '杯水車薪',
    negativeText: '管線沒換，多幾座抽水站恐怕只是杯水車薪。',
    negativeTextByLang: { en: 'With the old pipes, more pumps may be far too little.' },
    ...overrides,
  };
}

export function buildFavorite(overrides: Partial<Favorite> = {}): Favorite {
  return {
    idiomId: '未雨綢繆',
    note: '',
    createdAt: 1000,
    updatedAt: 1000,
    deleted: false,
    seenNoteStamps: [],
    ...overrides,
  };
}
