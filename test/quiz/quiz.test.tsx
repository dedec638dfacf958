import { act, screen, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';

import { generateQuiz } from '@/core/quiz/generator';
import { BUNDLED_IDIOMS } from '@/features/park/bundledIdioms';
import { learnDays } from '@/storage/learnDays';
import { switchOwner } from '@/storage/ownerSwitch';
import { addAttempt, quizAttempts, saveAnswer } from '@/storage/quizAttempts';
import { wrongItems } from '@/storage/wrongItems';

import { setOnline } from '../fakes/device';
import { pressButton } from '../interactions';
import {
  answerQuestions,
  chooseOption,
  findAnswer,
  readLabels,
  setUpPractice,
  setStudentMode,
} from '../practice/actions';
import { buildSource, buildStories, getIdiom } from '../practice/content';
import { renderApp, restartApp } from '../renderApp';
import { buildErrorReply } from '../server/http';
import { server } from '../server/server';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const ALL_CORRECT = [true, true, true, true, true];

beforeEach(setUpPractice);

describe('a question', () => {
  beforeEach(() => renderApp('/quiz'));

  it('shows the translation only after the answer', async () => {
    await findAnswer();
    expect(screen.queryByText(/^Translation/)).toBeNull();

    await chooseOption(true);

    expect(screen.getByText(/^Translation/)).toBeOnTheScreen();
  });

  it('shows the right idiom with its reading and meaning after a miss', async () => {
    const answer = await findAnswer();

    await chooseOption(false);

    const feedback = within(screen.getByTestId('feedback'));
    expect(feedback.getByRole('img', { name: answer })).toHaveTextContent(/chóu/);
    expect(feedback.getByText(getIdiom(answer).meaningByLang.en)).toBeOnTheScreen();
  });

  it('says what the wrong choice means', async () => {
    const choice = await chooseOption(false);

    const { meaningByLang } = getIdiom(choice) ?? BUNDLED_IDIOMS.get(choice);
    expect(screen.getByText(meaningByLang.en)).toBeOnTheScreen();
  });

  it.each([
    ['success', true],
    ['warning', false],
  ])('plays the %s haptic', async (type, isCorrect) => {
    await chooseOption(isCorrect);

    expect(notificationAsync).toHaveBeenLastCalledWith(type);
  });

  it('counts a correct answer as learned', async () => {
    const idiomId = await chooseOption(true);

    expect(learnDays.listRecords()).toMatchObject([{ events: [{ idiomId, source: 'quiz' }] }]);
  });

  it('puts a missed idiom in the Wrong-Answer Book', async () => {
    const refId = await findAnswer();

    await chooseOption(false);

    expect(wrongItems.listRecords()).toMatchObject([{ kind: 'quiz', refId, missCount: 1 }]);
  });
});

describe('the results', () => {
  beforeEach(() => renderApp('/quiz'));

  it('show the score', async () => {
    await answerQuestions([true, false, true, false, true]);

    expect(screen.getByText('3 of 5 correct')).toBeOnTheScreen();
  });

  it('link each question to its idiom', async () => {
    const [id] = await answerQuestions(ALL_CORRECT);
    const pushRoute = jest.spyOn(router, 'push').mockImplementationOnce(() => {});

    await pressButton(`${id}, Correct`);

    expect(pushRoute).toHaveBeenCalledWith({ pathname: '/idiom/[id]', params: { id } });
  });

  it('lead to a review of the misses', async () => {
    const missedId = await findAnswer();
    await answerQuestions([false, true, true, true, true]);

    await pressButton('Review 1 miss');

    expect(await findAnswer()).toBe(missedId);
  });

  it('lead to another round with other questions', async () => {
    const firstRound = await answerQuestions(ALL_CORRECT);

    await pressButton('Another round');

    expect(new Set([...firstRound, ...(await answerQuestions(ALL_CORRECT))]).size).toBe(10);
  });
});

describe('availability', () => {
  it('says "Come back later" when student mode leaves fewer than three stories', async () => {
    server.content.stories = buildStories(3).map((story, index) => ({
      ...story,
      sensitive: index === 0,
    }));

    await renderApp('/quiz', { settings: { studentMode: true } });

    expect(await screen.findByText('Come back later')).toBeOnTheScreen();
  });

  it('takes distractors from the stories when the catalog fails', async () => {
    server.handlers['GET /idioms'] = () => buildErrorReply(503, 'service_unavailable');

    await renderApp('/quiz');

    expect(await readLabels('option')).toHaveLength(4);
  });

  it('starts on reconnect after a first launch offline', async () => {
    await setOnline(false);
    await renderApp('/quiz');
    await screen.findByRole('button', { name: 'Try again' });

    await setOnline(true);

    expect(await readLabels('option')).toHaveLength(4);
  });
});

describe('a stored attempt', () => {
  const positiveQuestionIds = buildStories(8).map(
    (story) => `${story.id}:${story.positiveIdiomId}`,
  );
  const negativeQuestions = generateQuiz(buildSource(), 1, positiveQuestionIds)!;

  function storeAttempt(id: string) {
    addAttempt(id, negativeQuestions);
    saveAnswer(id, 0, 0);
  }

  async function resumeNegativeAttempt() {
    await renderApp('/practice');
    await act(async () => storeAttempt('attempt-1'));
    await pressButton('News Quiz, Resume · 1 of 5');
    await screen.findByLabelText('Question 2 of 5');
  }

  it('resumes at the same question after a restart', async () => {
    await renderApp('/quiz');
    await answerQuestions([true, false]);
    const expectedOptions = await readLabels('option');

    await restartApp('/quiz');

    expect(await readLabels('option')).toEqual(expectedOptions);
  });

  it('gives way to a new one when student mode hides its idioms', async () => {
    await resumeNegativeAttempt();

    await setStudentMode(true);

    expect(getIdiom(await findAnswer()).polarity).toBe('positive');
  });

  it('resumes once student mode is off again', async () => {
    await resumeNegativeAttempt();
    await setStudentMode(true);

    await restartApp('/quiz', { settings: { studentMode: false } });

    expect(await findAnswer()).toBe(negativeQuestions[1].idiom.id);
  });

  it('is not shown to the next owner', async () => {
    await resumeNegativeAttempt();

    await act(() => switchOwner('guest-next'));

    expect(await screen.findByLabelText('Question 1 of 5')).toBeOnTheScreen();
  });

  it('ignores a second answer to the same question', async () => {
    await resumeNegativeAttempt();

    await act(async () => saveAnswer('attempt-1', 0, 3));

    expect(quizAttempts.getRecord('attempt-1')?.answers).toEqual([0]);
  });

  it('is deleted once fifty newer ones exist', async () => {
    await renderApp('/practice');
    await screen.findByText('Ready');
    const ids = Array.from({ length: 51 }, (_, index) => `attempt-${index}`);

    await act(async () => ids.forEach(storeAttempt));

    expect(quizAttempts.listRecords().map(({ id }) => id)).toEqual(ids.slice(1));
  });
});
