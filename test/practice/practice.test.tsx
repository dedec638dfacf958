import { screen } from '@testing-library/react-native';

import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { server } from '../server/server';
import { answerQuestions, setUpPractice } from './actions';
import { buildStories } from './content';

beforeEach(setUpPractice);

it.each([
  ['Ready', 3],
  ['Come back later', 2],
])('marks the quiz "%s" with %i stories', async (status, storyCount) => {
  server.content.stories = buildStories(storyCount);

  await renderApp('/practice');

  expect(await screen.findByLabelText(`News Quiz, ${status}`)).toBeOnTheScreen();
});

describe('after a quiz with two misses', () => {
  beforeEach(async () => {
    await renderApp('/practice');
    await pressButton('News Quiz, Ready');
    await answerQuestions([true, false, true, false, true]);
    await pressButton('Close');
  });

  it('shows today’s score', () => {
    expect(screen.getByText('Today’s best · 3 of 5')).toBeOnTheScreen();
  });

  it('shows the number of items to review', () => {
    expect(screen.getByText('2 to review')).toBeOnTheScreen();
  });

  it('shows what remains of the daily goal', () => {
    expect(screen.getByText(/^7 more idioms/)).toBeOnTheScreen();
  });
});
