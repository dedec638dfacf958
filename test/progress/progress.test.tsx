import { act, screen } from '@testing-library/react-native';

import { recordLearnEvent } from '@/storage/learnDays';

import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';

async function learnIdioms(idiomCount: number) {
  await act(async () => {
    for (let index = 0; index < idiomCount; index += 1) {
      recordLearnEvent({ idiomId: `成語${index}`, source: 'quiz' });
    }
  });
}

it('does not count a card that was only seen', async () => {
  await renderApp();
  await pressButton('Flip to the negative version');

  expect(screen.getByRole('button', { name: /0 of 10 idioms/ })).toBeOnTheScreen();
});

it('explains what counts when the ring is tapped', async () => {
  await renderApp();

  await pressButton(/Today’s goal/);

  expect(await screen.findByText(/Just seeing a card doesn’t count/)).toBeOnTheScreen();
});

it('celebrates the tenth idiom of the day and not the ninth', async () => {
  await renderApp('/me');

  await learnIdioms(9);
  expect(screen.queryByText('Today’s goal reached!')).toBeNull();
  await learnIdioms(10);
  expect(screen.getByText('Today’s goal reached!')).toBeOnTheScreen();
});

it('derives the figures on Me from learn events', async () => {
  await renderApp('/me');

  await learnIdioms(3);

  for (const name of ['day streak: 1', 'today: 3', 'idioms learned: 3']) {
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  }
});

it('starts a new count when midnight passes with the app open', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 23, 58) });
  await renderApp('/me');
  await learnIdioms(3);

  await act(() => jest.advanceTimersByTimeAsync(2 * 60_000));

  expect(screen.getByRole('img', { name: 'today: 0' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Saturday, Jan 9: 3 idioms' })).toBeOnTheScreen();
});
