import * as fc from 'fast-check';

import {
  findBestScore,
  findResumableAttempt,
  resolveQuestions,
  serializeQuestion,
} from '@/core/quiz/attempts';
import { generateQuiz } from '@/core/quiz/generator';
import { BLANK, buildClue, buildStoryPrompt, splitCloze } from '@/core/quiz/prompts';
import { buildQuestion } from '@/core/quiz/questions';
import { createRandom } from '@/core/random';

import { buildIdiom, buildNewsStory } from '../builders';
import { buildSource, POSITIVE_IDIOMS } from '../practice/content';

describe('distractors', () => {
  const unrelated = POSITIVE_IDIOMS.slice(1, 4);
  const other = buildIdiom({ text: '有備無患', meaning: '另一個釋義。' });
  const variantOfOther = buildIdiom({ text: '備豫不虞', meaning: '變體。', mainEntryId: other.id });
  const mainEntry = buildIdiom({ text: '防患未然', meaning: '主條。', synonyms: [other.id] });

  it.each([
    ['a synonym of the answer', { synonyms: [other.id] }, [other]],
    ['an idiom that lists the answer as its synonym', {}, [{ ...other, synonyms: ['未雨綢繆'] }]],
    [
      'a synonym that is listed by its variant',
      { synonyms: [variantOfOther.id] },
      [other, variantOfOther],
    ],
    ['a variant of the answer', {}, [{ ...other, mainEntryId: '未雨綢繆' }]],
    ['the answer’s main entry or its synonym', { mainEntryId: mainEntry.id }, [mainEntry, other]],
    ['an unlinked variant', {}, [buildIdiom({ text: '綢繆未雨', meaning: '倒裝。' })]],
    ['an idiom with the same meaning', {}, [buildIdiom({ text: '有備無患' })]],
  ])('never include %s', (_, overrides, relatedIdioms) => {
    const idiom = buildIdiom(overrides);
    const source = buildSource({ idioms: [idiom, ...relatedIdioms, ...unrelated] });
    const property = fc.property(fc.nat(), (seed) => {
      const question = buildQuestion(
        { prompt: { kind: 'meaning' }, idiom },
        source,
        createRandom(seed),
      );
      expect(new Set(question!.options)).toEqual(new Set([idiom, ...unrelated]));
    });

    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe('prompts', () => {
  it('blanks every occurrence of the idiom', () => {
    expect(splitCloze('未雨綢繆就是未雨綢繆', '未雨綢繆').join('')).toBe(`${BLANK}就是${BLANK}`);
  });

  it('keeps punctuation and numbers unbroken', () => {
    expect(splitCloze('3D要「未雨綢繆」。', '未雨綢繆')).toEqual(['3D', '要', `「${BLANK}」。`]);
  });

  it('loses no character of any sentence', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (sentence) => {
      expect(splitCloze(sentence, '未雨綢繆').join('')).toBe(sentence);
    });

    fc.assert(property, { seed: 1 });
  });

  it('drops a headline that quotes the idiom', () => {
    const stories = [buildNewsStory({ headline: '市府綢繆防颱' })];
    const [story] = buildSource({ stories, language: 'zh-Hant' }).stories;

    expect(buildStoryPrompt(story, story.positive)).toMatchObject({ headline: null });
  });

  it('masks the headword in a clue', () => {
    const idiom = buildIdiom({ meaningByLang: { ja: '未雨綢繆。前もって備えること。' } });

    expect(buildClue(idiom, 'ja').text).toBe('○○○○。前もって備えること。');
  });
});

describe('stored attempts', () => {
  const source = buildSource();
  const questions = generateQuiz(source, 1)!;
  const correctAnswers = questions.map(({ answerIndex }) => answerIndex);
  const attempt = {
    id: 'attempt-1',
    date: '2027-01-09',
    createdAt: 1,
    questions: questions.map(serializeQuestion),
    answers: [0],
  };

  it('resolve to the questions that were stored', () => {
    expect(resolveQuestions(attempt, source)).toEqual(questions);
  });

  it('ask for the meaning when a story is no longer visible', () => {
    expect(resolveQuestions(attempt, { ...source, stories: [] })![0].prompt).toEqual({
      kind: 'meaning',
    });
  });

  it('do not resolve when a distractor is hidden', () => {
    const distractor = questions[0].options.find((option) => option !== questions[0].idiom);
    const idioms = source.idioms.filter((idiom) => idiom !== distractor);

    expect(resolveQuestions(attempt, { ...source, idioms })).toBeNull();
  });

  it('do not resume once finished', () => {
    expect(findResumableAttempt([{ ...attempt, answers: correctAnswers }], source)).toBeUndefined();
  });

  it('do not resume once all their stories have expired', () => {
    expect(findResumableAttempt([attempt], { ...source, stories: [] })).toBeUndefined();
  });

  it('give no score for another day', () => {
    expect(findBestScore([{ ...attempt, answers: correctAnswers }], '2027-01-10')).toBeNull();
  });
});
