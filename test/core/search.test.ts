import { createFavoriteSearch } from '@/core/search/favoriteSearch';
import { buildSearchIndex, searchIdioms } from '@/core/search/idiomSearch';

import { buildIdiom, NEGATIVE_IDIOM, POSITIVE_IDIOM } from '../builders';

function buildHeadword(text, zhuyin, pinyin, overrides = {}) {
  return buildIdiom({ text, zhuyin, pinyin, meaning: '釋義', meaningByLang: {}, ...overrides });
}

const index = buildSearchIndex([
  buildHeadword('綢繆未雨', 'ㄔㄡˊ ㄇㄡˊ ㄨㄟˋ ㄩˇ', 'chóu móu wèi yǔ'),
  buildHeadword('杯水輿薪', 'ㄅㄟ ㄕㄨㄟˇ ㄩˊ ㄒㄧㄣ', 'bēi shuǐ yú xīn', {
    mainEntryId: '杯水車薪',
  }),
  POSITIVE_IDIOM,
  NEGATIVE_IDIOM,
  buildHeadword('削足適履', 'ㄒㄩㄝˋ ㄗㄨˊ ㄕˋ ㄌㄩˇ', 'xuè zú shì lǚ'),
  buildHeadword('爐火純青', 'ㄌㄨˊ ㄏㄨㄛˇ ㄔㄨㄣˊ ㄑㄧㄥ', 'lú huǒ chún qīng'),
  buildHeadword(
    '賠了夫人又折兵',
    'ㄆㄟˊ ˙ㄌㄜ ㄈㄨ ㄖㄣˊ ㄧㄡˋ ㄓㄜˊ ㄅㄧㄥ',
    'péi le fū rén yòu zhé bīng',
  ),
  buildHeadword(
    '不入虎穴，焉得虎子',
    'ㄅㄨˋ ㄖㄨˋ ㄏㄨˇ ㄒㄩㄝˋ ㄧㄢ ㄉㄜˊ ㄏㄨˇ ㄗˇ',
    'bù rù hǔ xuè yān dé hǔ zǐ',
  ),
  buildHeadword('一毛不拔', 'ㄧ ㄇㄠˊ ㄅㄨˋ ㄅㄚˊ', 'yī máo bù bá', {
    alternateReadings: [
      { kind: 'sandhi', zhuyin: 'ㄧˋ ㄇㄠˊ ㄅㄨˋ ㄅㄚˊ', pinyin: 'yì máo bù bá' },
    ],
  }),
]);

function findHeadwords(query: string) {
  return searchIdioms(index, query).map((idiom) => idiom.text);
}

describe('dictionary search', () => {
  it.each(['未雨', 'weiyu', 'Wei Yu', 'wei4 yu3', 'wèiyǔ', 'ｗｅｉｙｕ', 'ㄨㄟㄩ', 'ㄨㄟˋ ㄩˇ'])(
    'ranks the idiom that starts with %s before one that contains it',
    (query) => {
      expect(findHeadwords(query)).toEqual(['未雨綢繆', '綢繆未雨']);
    },
  );

  it.each(['lv', 'lü', 'lu:', 'LǙ'])('reads %s as ü', (query) => {
    expect(findHeadwords(query)).toEqual(['削足適履']);
  });

  it('lets u stand for ü', () => {
    expect(findHeadwords('shilu')).toEqual(['削足適履']);
  });

  it('requires the tones that were typed', () => {
    expect(findHeadwords('wei2yu')).toEqual([]);
  });

  it.each(['pei2le5fu1', 'pei le0', 'ㄆㄟˊㄌㄜ˙', 'ㄆㄟˊ˙ㄌㄜㄈㄨˉ'])(
    'accepts the neutral tone in %s',
    (query) => {
      expect(findHeadwords(query)).toEqual(['賠了夫人又折兵']);
    },
  );

  it('does not start a match inside a syllable', () => {
    expect(findHeadwords('eiyu')).toEqual([]);
  });

  it('matches the sandhi reading', () => {
    expect(findHeadwords('yi4mao2')).toEqual(['一毛不拔']);
  });

  it('matches across the comma of a headword', () => {
    expect(findHeadwords('虎穴焉得')).toEqual(['不入虎穴，焉得虎子']);
  });

  it.each(['Too Little', '力量太小'])('matches %s in a meaning', (query) => {
    expect(findHeadwords(query)).toEqual(['杯水車薪']);
  });

  it('ranks a main entry before its variant', () => {
    expect(findHeadwords('杯水')).toEqual(['杯水車薪', '杯水輿薪']);
  });

  it.each(['', '  ', '.*', '([', '\\', '4'])('finds nothing for %j', (query) => {
    expect(findHeadwords(query)).toEqual([]);
  });
});

describe('favorites search', () => {
  const searchFavorites = createFavoriteSearch([
    { idiomId: '未雨綢繆', idiom: POSITIVE_IDIOM, note: 'From the Typhoon story' },
    { idiomId: '杯水車薪', idiom: NEGATIVE_IDIOM, note: '' },
    { idiomId: '眾志成城', idiom: undefined, note: '' },
  ]);

  it.each([
    ['a reading', 'BEI1 shui3', '杯水車薪'],
    ['a note', 'typhoon', '未雨綢繆'],
    ['a mistyped note', 'tyfhoon', '未雨綢繆'],
    ['the headword of an idiom that is not in the catalog', '成城', '眾志成城'],
  ])('matches %s', (_description, query, expectedId) => {
    expect(searchFavorites(query)).toMatchObject([{ idiomId: expectedId }]);
  });
});
