import * as fc from 'fast-check';

import { generateReview, listReviewEntries, selectReviewEntries } from '@/core/quiz/review';
import { applyCorrectReview, type WrongItem } from '@/core/wrongItems';

import { buildIdiom } from '../builders';
import { buildSource, buildWrongItem, IDIOMS } from '../practice/content';

function listPrompts(item: WrongItem, { hasStory = true, examples = [] as string[] } = {}) {
  const source = {
    ...buildSource(hasStory ? {} : { stories: [] }),
    findExamples: () => ({ examples, examplesByLang: {} }),
  };
  return generateReview(listReviewEntries([item], IDIOMS), source, 1).map(({ prompt }) => prompt);
}

function listSelectedIds(items: WrongItem[], requestedIds?: string[]) {
  return selectReviewEntries(listReviewEntries(items, IDIOMS), requestedIds).map(
    ({ idiom }) => idiom.id,
  );
}

it('asks from the cached story, and then from the meaning', () => {
  expect(listPrompts(buildWrongItem())).toMatchObject([
    { storyId: 'story-0' },
    { kind: 'meaning' },
  ]);
});

it('asks from an example that holds the idiom once the story has expired', () => {
  const examples = ['這句沒有成語。', '凡事要未雨綢繆。'];

  expect(listPrompts(buildWrongItem(), { hasStory: false, examples })[0]).toMatchObject({
    sentence: examples[1],
  });
});

it('asks for the idiom’s meaning when there is no story or example', () => {
  expect(listPrompts(buildWrongItem(), { hasStory: false })).toEqual([
    { kind: 'idiom' },
    { kind: 'meaning' },
  ]);
});

it('asks once about an item that needs one more correct answer', () => {
  expect(listPrompts(buildWrongItem({ streak: 1 }))).toHaveLength(1);
});

it('follows a correct answer with another kind of question, also in a later review', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 9 }),
    fc.boolean(),
    (missCount, hasStory) => {
      const item = buildWrongItem({ missCount });
      const [first] = listPrompts(item, { hasStory });
      const [second] = listPrompts(applyCorrectReview(item, 2000), { hasStory });
      expect(second.kind).not.toBe(first.kind);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 30 });
});

it('can clear an idiom whose length no other has', () => {
  const idiom = buildIdiom({ text: '賠了夫人又折兵' });
  const source = { ...buildSource({ idioms: [...IDIOMS, idiom] }), findExamples: () => undefined };

  expect(
    generateReview([{ item: buildWrongItem({ refId: idiom.id }), idiom }], source, 1),
  ).toHaveLength(2);
});

it('selects the five idioms that were seen least recently', () => {
  const items = IDIOMS.map(({ id }, index) => buildWrongItem({ refId: id, lastSeen: index }));

  expect(listSelectedIds(items)).toEqual(IDIOMS.slice(0, 5).map(({ id }) => id));
});

it('selects an idiom once when both a quiz and a crossword missed it', () => {
  expect(listSelectedIds([buildWrongItem(), buildWrongItem({ kind: 'crossword' })])).toHaveLength(
    1,
  );
});

it('selects only the requested idioms while one is uncleared', () => {
  const items = [buildWrongItem(), buildWrongItem({ refId: '水到渠成' })];

  expect(listSelectedIds(items, ['水到渠成'])).toEqual(['水到渠成']);
});

it('offers only Chinese meanings for an untranslated idiom, so its own does not stand out', () => {
  const idioms = IDIOMS.map((idiom, index) =>
    index < 4 ? { ...idiom, meaningByLang: {} } : idiom,
  );
  const source = { ...buildSource({ stories: [], idioms }), findExamples: () => undefined };

  const [question] = generateReview(listReviewEntries([buildWrongItem()], idioms), source, 1);

  expect(new Set(question.options)).toEqual(new Set(idioms.slice(0, 4)));
});
