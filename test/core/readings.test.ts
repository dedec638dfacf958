import { alignReading, breakIntoLines, parseZhuyin } from '@/core/readings';

const TWO_CLAUSES = {
  text: '不入虎穴，焉得虎子',
  zhuyin: 'ㄅㄨˋ ㄖㄨˋ ㄏㄨˇ ㄒㄩㄝˋ ㄧㄢ ㄉㄜˊ ㄏㄨˇ ㄗˇ',
  pinyin: 'bù rù hǔ xuè yān dé hǔ zǐ',
};

function getLineTexts(headword) {
  return breakIntoLines(alignReading(headword)).map((line) =>
    line.map(({ character }) => character).join(''),
  );
}

it('gives a comma no syllable', () => {
  expect(alignReading(TWO_CLAUSES).slice(4, 6)).toEqual([
    { character: '，', reading: null },
    { character: '焉', reading: { zhuyin: 'ㄧㄢ', pinyin: 'yān' } },
  ]);
});

it('treats a character outside the BMP as one character', () => {
  const [first] = alignReading({
    text: '𠟃足適履',
    zhuyin: 'ㄗㄨㄣˇ ㄗㄨˊ ㄕˋ ㄌㄩˇ',
    pinyin: 'zǔn zú shì lǚ',
  });

  expect(first.character).toBe('𠟃');
});

it.each([
  ['ㄔㄡˊ', { symbols: ['ㄔ', 'ㄡ'], toneMark: 'ˊ', isNeutral: false }],
  ['ㄧ', { symbols: ['ㄧ'], toneMark: null, isNeutral: false }],
  ['˙ㄌㄜ', { symbols: ['ㄌ', 'ㄜ'], toneMark: null, isNeutral: true }],
])('separates the tone of %s from its symbols', (syllable, expected) => {
  expect(parseZhuyin(syllable)).toEqual(expected);
});

it('breaks a two-clause idiom after its comma', () => {
  expect(getLineTexts(TWO_CLAUSES)).toEqual(['不入虎穴，', '焉得虎子']);
});

it('breaks any other long idiom in the middle', () => {
  expect(getLineTexts({ text: '賠了夫人又折兵', zhuyin: '', pinyin: '' })).toEqual([
    '賠了夫人',
    '又折兵',
  ]);
});
