import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { formatIsoDate } from '@/core/dates';
import { catalogQuery } from '@/features/catalog/catalogQuery';
import { BUNDLED_IDIOMS, listCharacterIdioms } from '@/features/park/bundledIdioms';
import { learnDays } from '@/storage/learnDays';

import { networkState } from '../fakes/device';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { server } from '../server/server';

function getLearnEvents() {
  return learnDays.getRecord(formatIsoDate(Date.now()))?.events ?? [];
}

it('shows the name, the idiom, its reading and its meaning', async () => {
  await renderApp('/park');

  await pressButton('Confucius');

  expect(screen.getByRole('heading', { name: 'Confucius' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: '溫故知新' })).toBeOnTheScreen();
  expect(screen.getByText('wēn')).toBeOnTheScreen();
  expect(screen.getByText('Finding new insight by reviewing what you know.')).toBeOnTheScreen();
});

it('shows the meaning in the interface language', async () => {
  await renderApp('/park', { settings: { uiLang: 'ko' } });

  await pressButton('공자');

  expect(screen.getByText('배운 것을 다시 익혀 새로운 것을 깨닫다.')).toBeOnTheScreen();
});

it('gives each of a character’s idioms before it repeats one', async () => {
  const idioms = listCharacterIdioms('confucius');
  await renderApp('/park');

  for (const { text } of [...idioms, idioms[0]]) {
    await pressButton('Confucius');
    expect(screen.getByRole('img', { name: text })).toBeOnTheScreen();
  }
});

it('gives another idiom from the bubble’s button', async () => {
  await renderApp('/park');
  await pressButton('Confucius');

  await pressButton('Another idiom');

  expect(screen.getByRole('img', { name: '不恥下問' })).toBeOnTheScreen();
});

it('closes the bubble', async () => {
  await renderApp('/park');
  await pressButton('Confucius');

  await pressButton('Close');

  expect(screen.queryByRole('heading', { name: 'Confucius' })).toBeNull();
});

it('reads the idiom aloud', async () => {
  const { speechEngine } = await renderApp('/park');
  await pressButton('Confucius');

  await pressButton(/溫故知新/);

  expect(speechEngine.utterances).toMatchObject([{ text: '溫故知新' }]);
});

it('does not count a bubble as learned', async () => {
  await renderApp('/park');

  await pressButton('Confucius');

  expect(getLearnEvents()).toEqual([]);
});

it('counts the idiom as learned when its detail opens offline', async () => {
  networkState.isConnected = false;
  await renderApp('/park');
  await pressButton('Confucius');

  await pressButton('Learn more');

  await waitFor(() => expect(getLearnEvents()).toEqual([{ idiomId: '溫故知新', source: 'park' }]));
});

it('skips an idiom in student mode when the server does not label it positive', async () => {
  server.content.idioms.push({ ...BUNDLED_IDIOMS.get('溫故知新'), polarity: 'neutral' });
  await renderApp('/park', { settings: { studentMode: true } });
  await waitFor(() => expect(queryClient.getQueryData(catalogQuery.queryKey)).toBeDefined());

  await pressButton('Confucius');

  expect(screen.getByRole('img', { name: '不恥下問' })).toBeOnTheScreen();
});

it('greets a student with an idiom that the server has not labelled yet', async () => {
  server.content.idioms = listCharacterIdioms('confucius').map((idiom) => ({
    ...idiom,
    polarity: null,
  }));
  await renderApp('/park', { settings: { studentMode: true } });
  await waitFor(() => expect(queryClient.getQueryData(catalogQuery.queryKey)).toBeDefined());

  await pressButton('Confucius');

  expect(screen.getByRole('img', { name: '溫故知新' })).toBeOnTheScreen();
});
