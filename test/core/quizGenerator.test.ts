import * as fc from 'fast-check';

import { generateQuiz, getQuestionId, getStoryId } from '@/core/quiz/generator';
import type { Question } from '@/core/quiz/questions';

import { buildIdiom } from '../builders';
import { buildSource, buildStories, IDIOMS, POSITIVE_IDIOMS } from '../practice/content';

const anySource = fc
  .record({ stories: fc.integer({ min: 3, max: 12 }).map(buildStories), studentMode: fc.boolean() })
  .map(buildSource);

function assertForEveryQuiz(assertQuiz: (questions: Question[]) => void, source?) {
  const property = fc.property(source ? fc.constant(source) : anySource, fc.nat(), (item, seed) =>
    assertQuiz(generateQuiz(item, seed)!),
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
}

function listOptions(questions: Question[]) {
  return questions.flatMap(({ options }) => options);
}

function listStoryIds(questions: Question[]) {
  return questions.flatMap(({ prompt }) => getStoryId(prompt) ?? []);
}

it('has five different answers', () => {
  assertForEveryQuiz((questions) =>
    expect(new Set(questions.map(({ idiom }) => idiom.id)).size).toBe(5),
  );
});

it('has five different answers when every story has the same idiom', () => {
  const [first] = buildStories(1);
  const stories = buildStories(6).map(({ id }) => ({ ...first, id }));

  assertForEveryQuiz(
    (questions) => expect(new Set(questions.map(({ idiom }) => idiom.id)).size).toBe(5),
    buildSource({ stories }),
  );
});

it('puts the answer among four different options', () => {
  assertForEveryQuiz((questions) => {
    for (const { options, answerIndex, idiom } of questions) {
      expect(new Set(options).size).toBe(4);
      expect(options[answerIndex]).toBe(idiom);
    }
  });
});

it('never offers the story’s other idiom', () => {
  const stories = buildStories(12);

  assertForEveryQuiz((questions) => {
    for (const { prompt, options } of questions) {
      const story = stories.find(({ id }) => id === getStoryId(prompt))!;
      const pair = [story.positiveIdiomId, story.negativeIdiomId];
      expect(options.filter(({ id }) => pair.includes(id))).toHaveLength(1);
    }
  }, buildSource({ stories }));
});

it('gives distractors the answer’s length', () => {
  const longIdioms = ['一言以蔽之', '八字沒一撇', '小巫見大巫', '快刀斬亂麻'].map((text, index) =>
    buildIdiom({ text, meaning: `釋義${index}` }),
  );

  assertForEveryQuiz(
    (questions) => {
      for (const { options } of questions)
        expect(new Set(options.map(({ text }) => text.length)).size).toBe(1);
    },
    buildSource({
      stories: buildStories(3),
      idioms: [...IDIOMS, ...longIdioms],
      studentMode: true,
    }),
  );
});

it('gives distractors the answer’s polarity, so the tone is no hint', () => {
  assertForEveryQuiz((questions) => {
    for (const { options } of questions)
      expect(new Set(options.map(({ polarity }) => polarity)).size).toBe(1);
  });
});

it('offers no hidden idiom in student mode', () => {
  assertForEveryQuiz(
    (questions) =>
      expect(listOptions(questions).filter(({ polarity }) => polarity !== 'positive')).toEqual([]),
    buildSource({ stories: buildStories(3), studentMode: true }),
  );
});

it('puts the answer at each position equally often', () => {
  const source = buildSource();
  const counts = [0, 0, 0, 0];

  for (let seed = 0; seed < 800; seed += 1) {
    for (const { answerIndex } of generateQuiz(source, seed)!) counts[answerIndex] += 1;
  }

  expect(counts.filter((count) => Math.abs(count - 1000) < 90)).toHaveLength(4);
});

it.each([
  [3, 2],
  [4, 1],
  [5, 0],
])('pads %i stories with %i meaning questions', (storyCount, expectedCount) => {
  const questions = generateQuiz(buildSource({ stories: buildStories(storyCount) }), 1)!;

  expect(new Set(listStoryIds(questions)).size).toBe(storyCount);
  expect(questions.filter(({ prompt }) => prompt.kind === 'meaning')).toHaveLength(expectedCount);
});

it('does not count an earlier day’s stories', () => {
  const stories = buildStories(8).map((story, index) =>
    index < 2 ? story : { ...story, date: '2027-01-08' },
  );

  expect(generateQuiz(buildSource({ stories }), 1)).toBeNull();
});

it('returns null when there are too few idioms for the options', () => {
  const source = buildSource({ stories: buildStories(3), idioms: POSITIVE_IDIOMS.slice(0, 3) });

  expect(generateQuiz(source, 1)).toBeNull();
});

it('asks other questions in the next round', () => {
  const source = buildSource({ stories: buildStories(5) });

  assertForEveryQuiz((questions) => {
    const askedIds = questions.map(getQuestionId);
    const nextIds = generateQuiz(source, 1, askedIds)!.map(getQuestionId);
    expect(nextIds.filter((id) => askedIds.includes(id))).toEqual([]);
  }, source);
});

it('avoids a rewrite that repeats a part of its idiom', () => {
  const stories = buildStories(5);
  stories[0].positiveText = '市府未雨綢繆，事先綢繆。';

  assertForEveryQuiz(
    (questions) => expect(questions.map(({ idiom }) => idiom.id)).not.toContain('未雨綢繆'),
    buildSource({ stories }),
  );
});
