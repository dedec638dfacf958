import { zIdiomDetail } from '@/api/generated/zod.gen';
import { CHARACTERS } from '@/core/park/characters';
import { BUNDLED_IDIOMS, listCharacterIdioms } from '@/features/park/bundledIdioms';

const IDIOMS = [...BUNDLED_IDIOMS.values()];

it.each(CHARACTERS)('gives $id at least four idioms', ({ id }) => {
  expect(listCharacterIdioms(id).length).toBeGreaterThanOrEqual(4);
});

it('gives no idiom to two characters', () => {
  expect(CHARACTERS.flatMap(({ id }) => listCharacterIdioms(id))).toHaveLength(IDIOMS.length);
});

it('builds entries that match the API’s schema', () => {
  expect(zIdiomDetail.array().parse(IDIOMS)).toEqual(IDIOMS);
});

it('uses each idiom in two examples', () => {
  for (const { text, examples } of IDIOMS) {
    expect(examples).toEqual([expect.stringContaining(text), expect.stringContaining(text)]);
  }
});

it.each([
  ['en', /[a-z]/],
  ['ko', /[가-힣]/],
  ['ja', /[ぁ-ん]/],
])('translates every meaning and example into %s', (language, scriptPattern) => {
  for (const { meaningByLang, examplesByLang } of IDIOMS) {
    expect([meaningByLang[language], ...examplesByLang[language]]).toEqual(
      Array(3).fill(expect.stringMatching(scriptPattern)),
    );
  }
});
