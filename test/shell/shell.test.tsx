import { act, screen } from '@testing-library/react-native';

import { toggleFavorite } from '@/features/favorites/favoriteActions';
import * as newsHeaderModule from '@/features/news/NewsHeader';
import { useSettings } from '@/storage/settings';

import { fakeAsyncStorage } from '../fakes/asyncStorage';
import { pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';

const HEADLINE = 'City adds twelve pumping stations';

it('shows the first-launch tip together with the news', async () => {
  await renderApp('/', { settings: { hasSeenWelcome: false } });

  expect(await screen.findByText(/Tap a card to flip it/)).toBeOnTheScreen();
  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
});

it('offers student mode on first launch', async () => {
  await renderApp('/', { settings: { hasSeenWelcome: false } });

  await pressControl('switch', 'Student mode');

  expect(useSettings.getState().studentMode).toBe(true);
});

it('leads from an unknown link to the news', async () => {
  await renderApp('/no-such-page');

  await pressButton('Go to today’s news');

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});

it('recovers from a render error on retry', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderHeader = jest.spyOn(newsHeaderModule, 'NewsHeader').mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderApp();
  await screen.findByText('Something went wrong');
  renderHeader.mockRestore();
  logError.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});

it('says so when a stored row is corrupt', async () => {
  fakeAsyncStorage.rows.set('settings/rate', '???');

  await renderApp();

  expect(await screen.findByText(/Some saved data couldn’t be read/)).toBeOnTheScreen();
});

it('says so when storage is full', async () => {
  await renderApp();
  await screen.findByText(HEADLINE);
  fakeAsyncStorage.capacityBytes = 0;

  await act(async () => toggleFavorite('未雨綢繆'));

  expect(await screen.findByText(/Free up some space on this phone/)).toBeOnTheScreen();
});
