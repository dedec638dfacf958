import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl, Text } from 'react-native';

import { toggleFavorite } from '@/features/favorites/favoriteActions';
import * as cardFaceModule from '@/features/news/card/CardFace';
import { updateSettings } from '@/storage/settings';

import { buildNewsStory } from '../builders';
import { setOnline } from '../fakes/device';
import { pressButton, pressControl } from '../interactions';
import { renderApp, restartApp } from '../renderApp';
import { buildErrorReply, CAPTIVE_PORTAL_REPLY } from '../server/http';
import { server } from '../server/server';

const HEADLINE = 'City adds twelve pumping stations';
const SPORTS_STORY = buildNewsStory({
  id: 'story-2',
  category: 'sports',
  headlineByLang: { en: 'Relay record falls' },
});

async function renderNews(options = {}) {
  await renderApp('/', options);
  await screen.findAllByText(HEADLINE);
}

async function pullToRefresh() {
  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
}

it('filters the stories by category', async () => {
  server.content.stories.push(SPORTS_STORY);
  await renderNews();

  await pressControl('tab', 'Sports');

  expect(screen.getByText('Relay record falls')).toBeOnTheScreen();
  expect(screen.queryByText(HEADLINE)).toBeNull();
});

it('remembers the list layout', async () => {
  await renderNews();
  await pressButton('Show as a list');

  await restartApp();

  expect(await screen.findByTestId('story-row')).toBeOnTheScreen();
});

it('opens the card of a list row', async () => {
  await renderNews({ settings: { newsLayout: 'list' } });

  await pressButton(HEADLINE);

  expect(await screen.findByTestId('story-card')).toBeOnTheScreen();
});

it('draws cached cards while the first request is unanswered', async () => {
  await renderNews();
  server.handlers['GET /stories'] = () => new Promise(() => {});

  await restartApp();

  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
});

it('keeps the cards when the language changes offline', async () => {
  await renderNews();
  await setOnline(false);

  await act(() => updateSettings({ uiLang: 'ko' }));

  expect(await screen.findByText(/오프라인/)).toBeOnTheScreen();
  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
});

it('loads the stories on reconnect', async () => {
  await setOnline(false);
  await renderApp();
  await screen.findByText(/You’re offline/);

  await setOnline(true);

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});

it('asks the server for the student feed in student mode', async () => {
  await renderNews({ settings: { studentMode: true } });

  expect(server.listRequests('GET /stories')).toMatchObject([{ params: { student: 'true' } }]);
});

it('drops a withdrawn story from the cache at the next refresh', async () => {
  await renderNews();
  server.content.stories = [SPORTS_STORY];
  await pullToRefresh();
  await screen.findByText('Relay record falls');

  await setOnline(false);
  await restartApp();

  expect(screen.queryByText(HEADLINE)).toBeNull();
});

it('keeps the cached cards when a captive portal answers', async () => {
  await renderNews();
  server.handlers['GET /stories'] = () => CAPTIVE_PORTAL_REPLY;

  await pullToRefresh();

  expect(await screen.findByText(/sign in to the Wi-Fi/)).toBeOnTheScreen();
  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
});

it('recovers from a server error on retry', async () => {
  server.handlers['GET /stories'] = () => buildErrorReply(503);
  await renderApp();
  await screen.findByText(/The server is having trouble/);
  Object.assign(server.handlers, server.content.handlers);

  await pressButton('Try again');

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});

describe('ads', () => {
  beforeEach(() => {
    server.content.stories = Array.from({ length: 5 }, (_, index) =>
      buildNewsStory({ id: `story-${index}` }),
    );
  });

  it.each([
    [true, 'general'],
    [false, 'unrestricted'],
  ])('with studentMode %s requests the %s audience', async (studentMode, expectedAudience) => {
    await renderNews({
      settings: { studentMode, newsLayout: 'list' },
      services: { AdSlot: ({ audience }) => <Text>{audience}</Text> },
    });

    expect(await screen.findByText(expectedAudience)).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  let renderFace: jest.SpyInstance;

  beforeEach(async () => {
    renderFace = jest.spyOn(cardFaceModule, 'CardFace');
    server.content.stories.push(SPORTS_STORY);
    await renderNews();
    renderFace.mockClear();
  });

  afterEach(() => renderFace.mockRestore());

  it('re-renders no other card on a flip', async () => {
    await pressButton('Flip to the negative version');

    expect(new Set(renderFace.mock.calls.map(([{ story }]) => story.id))).toEqual(
      new Set(['story-1']),
    );
  });

  it('re-renders no card when an idiom is starred', async () => {
    await act(async () => toggleFavorite('未雨綢繆'));

    expect(renderFace).not.toHaveBeenCalled();
  });
});
