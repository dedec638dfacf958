import { act, screen, waitFor } from '@testing-library/react-native';

import type { WrongItem } from '@/core/wrongItems';
import { findExamples } from '@/features/review/examples';
import { switchOwner } from '@/storage/ownerSwitch';
import { wrongItems } from '@/storage/wrongItems';

import { setOnline } from '../fakes/device';
import { pressButton } from '../interactions';
import {
  answerQuestions,
  chooseOption,
  findAnswer,
  setUpPractice,
  setStudentMode,
} from '../practice/actions';
import { buildWrongItem, IDIOMS } from '../practice/content';
import { renderApp } from '../renderApp';
import { server } from '../server/server';

const IDIOM_WITHOUT_STORY = '山窮水盡';

beforeEach(setUpPractice);

async function openBook(...items: Partial<WrongItem>[]) {
  await renderApp('/wrong-answers');
  await act(() => wrongItems.putRecords(items.map(buildWrongItem)));
}

async function startReview(...items: Partial<WrongItem>[]) {
  await openBook(...items);
  await pressButton('Review');
  await findAnswer();
}

describe('the book', () => {
  it('lists an item with its kind, miss count and streak', async () => {
    await openBook({ kind: 'crossword', missCount: 3, streak: 1 });

    expect(
      await screen.findByLabelText('未雨綢繆, Crossword, Missed 3 times, 1 of 2 in a row'),
    ).toBeOnTheScreen();
  });

  it('leaves out a cleared item', async () => {
    await openBook({}, { refId: '杯水車薪', streak: 2, cleared: true });

    expect(await screen.findByText('1 to review')).toBeOnTheScreen();
  });

  it('hides a negative idiom in student mode, and keeps its item', async () => {
    await openBook({}, { refId: '杯水車薪' });

    await setStudentMode(true);

    expect(await screen.findByText('1 to review')).toBeOnTheScreen();
    expect(wrongItems.listRecords()).toHaveLength(2);
  });

  it('asks for a connection when its idioms are not on the phone', async () => {
    await setOnline(false);

    await openBook({ refId: IDIOM_WITHOUT_STORY });

    expect(await screen.findByText(/Connect once to get the dictionary/)).toBeOnTheScreen();
  });
});

describe('a review', () => {
  it('clears an item after two correct answers', async () => {
    await startReview({});

    await answerQuestions([true]);
    await chooseOption(true);

    expect(screen.getByText('Cleared from your Wrong-Answer Book')).toBeOnTheScreen();
  });

  it('resets the streak on a miss', async () => {
    await startReview({ kind: 'crossword' });

    await answerQuestions([true, false]);

    expect(wrongItems.listRecords()).toMatchObject([{ streak: 0, missCount: 2, cleared: false }]);
  });

  it('clears both of an idiom’s items together', async () => {
    await startReview({ kind: 'quiz', streak: 1 }, { kind: 'crossword' });

    await answerQuestions([true, true]);

    expect(wrongItems.listRecords()).toMatchObject([{ cleared: true }, { cleared: true }]);
  });

  it('continues with the items that remain', async () => {
    await startReview({});
    await answerQuestions([false, true]);

    await pressButton('Keep reviewing');

    expect(await screen.findByLabelText('Question 1 of 1')).toBeOnTheScreen();
  });

  it('asks from an example when the idiom has no story', async () => {
    server.content.idioms = IDIOMS.map((idiom) => ({
      ...idiom,
      examples: [`例句：${idiom.text}。`],
    }));
    await openBook({ refId: IDIOM_WITHOUT_STORY });
    await waitFor(() => expect(findExamples(IDIOM_WITHOUT_STORY)).toBeDefined());

    await pressButton('Review');

    expect(await screen.findByLabelText('例句：（空格）。')).toBeOnTheScreen();
  });

  it('does not wait for examples that are slow to arrive', async () => {
    server.handlers['GET /idioms/{id}'] = () => new Promise(() => {});

    await startReview({ refId: IDIOM_WITHOUT_STORY });

    expect(screen.getByText('What does this idiom mean?')).toBeOnTheScreen();
  });

  it('drops a negative idiom’s question when student mode is turned on', async () => {
    await startReview({ refId: '杯水車薪' });

    await setStudentMode(true);

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });

  it('ends when the owner changes', async () => {
    await startReview({});

    await act(() => switchOwner('guest-next'));

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });
});
