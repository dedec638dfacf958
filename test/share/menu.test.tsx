import { act, fireEvent, screen } from '@testing-library/react-native';

import { favorites } from '@/storage/favorites';

import { pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';

const HEADLINE = 'City adds twelve pumping stations';
const MENU_URL = '/sheets/story-menu?storyId=story-1';

function findMenu() {
  return screen.findByText('Favorite an idiom');
}

it.each(['cards', 'list'] as const)(
  'opens on a long press in the %s layout',
  async (newsLayout) => {
    await renderApp('/', { settings: { newsLayout } });
    const headline = await screen.findByText(HEADLINE);

    await act(async () => fireEvent(headline, 'longPress'));

    expect(await findMenu()).toBeOnTheScreen();
  },
);

it('opens from the ⋯ button', async () => {
  await renderApp();

  await pressButton('More actions');

  expect(await findMenu()).toBeOnTheScreen();
});

it('opens from the screen reader action', async () => {
  await renderApp();
  const headline = await screen.findByText(HEADLINE);

  await act(async () => fireEvent(headline, 'accessibilityAction'));

  expect(await findMenu()).toBeOnTheScreen();
});

it.each(['未雨綢繆', '杯水車薪'])('favorites %s', async (idiomId) => {
  await renderApp(MENU_URL);

  await pressControl('checkbox', `Favorite ${idiomId}`);

  expect(screen.getByRole('checkbox', { name: `Favorite ${idiomId}` })).toBeChecked();
  expect(favorites.listRecords()).toMatchObject([{ idiomId, deleted: false }]);
});

it('offers only the positive idiom in student mode', async () => {
  await renderApp(MENU_URL, { settings: { studentMode: true } });

  expect(await screen.findByRole('checkbox')).toHaveAccessibleName('Favorite 未雨綢繆');
});

it.each([
  ['share preview', /^Share,/, 'Share this card'],
  ['report sheet', /^Report a problem,/, 'What’s wrong?'],
])('is replaced by the %s', async (_destination, buttonName, expectedText) => {
  await renderApp(MENU_URL);

  await pressButton(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('Favorite an idiom', { includeHiddenElements: true })).toBeNull();
});

it('explains that a story is gone', async () => {
  await renderApp('/sheets/story-menu?storyId=expired');

  expect(await screen.findByText('This story is gone')).toBeOnTheScreen();
});
