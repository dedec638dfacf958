import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { buildNewsStory } from '../builders';
import { pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';
import { server } from '../server/server';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const POSITIVE_TEXT = 'The city is getting ready before the storms.';
const NEGATIVE_TEXT = 'With the old pipes, more pumps may be far too little.';

it('shows both idioms on the front', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: '未雨綢繆, Positive' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '杯水車薪, Negative' })).toBeOnTheScreen();
});

it('replaces the positive text with the negative one when tapped', async () => {
  await renderApp();

  fireEvent.press(await screen.findByText(POSITIVE_TEXT));

  expect(screen.getByText(NEGATIVE_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(POSITIVE_TEXT)).toBeNull();
});

it('has no negative face in student mode, even when the response holds one', async () => {
  await renderApp('/', { settings: { studentMode: true } });

  fireEvent.press(await screen.findByText(POSITIVE_TEXT));

  expect(screen.queryByText(NEGATIVE_TEXT, { includeHiddenElements: true })).toBeNull();
});

it('explains on the back that negative idioms describe events', async () => {
  await renderApp();

  await pressButton('Flip to the negative version');
  await pressButton('About negative idioms');

  expect(await screen.findByText(/describe events, never individuals/)).toBeOnTheScreen();
});

it('opens the source in a browser', async () => {
  await renderApp();

  await pressControl('link', 'Read the original at 範例日報');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/news/pumping-stations');
});

it('names the author beside the source', async () => {
  server.content.stories = [buildNewsStory({ sourceAuthor: 'Lin Mei' })];

  await renderApp();

  expect(await screen.findByText(/範例日報 \/ Lin Mei/)).toBeOnTheScreen();
});

it('marks a corrected story', async () => {
  server.content.stories = [buildNewsStory({ status: 'corrected' })];

  await renderApp();

  expect(await screen.findByText('Corrected')).toBeOnTheScreen();
});

it('leaves out pinyin in the Chinese interface', async () => {
  await renderApp('/', { settings: { uiLang: 'zh-Hant' } });
  await screen.findByText('颱風季前，市府增設十二座抽水站');

  expect(screen.queryByText('chóu')).toBeNull();
});

it('reads the summary in a voice of its language', async () => {
  const { speechEngine } = await renderApp();

  await pressButton('Read the summary aloud');

  expect(speechEngine.utterances).toMatchObject([
    { text: 'The stations open by May.', voice: { languageTag: 'en-US' } },
  ]);
});
