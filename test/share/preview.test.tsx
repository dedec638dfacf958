import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { captureRef } from 'react-native-view-shot';

import { type Settings, updateSettings } from '@/storage/settings';

import { buildNewsStory } from '../builders';
import { pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';
import { server } from '../server/server';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const IMAGE_URI = 'data:image/png;base64,AAAA';
const SOURCE_URL = 'https://example.com/news/pumping-stations';
const HIDDEN = { includeHiddenElements: true };

function getImage() {
  return screen.getByTestId('captured-image', HIDDEN);
}

async function openPreview(settings: Partial<Settings> = {}) {
  const { cardSharer } = await renderApp('/share/story-1', { settings });
  await screen.findByTestId('share-preview');
  return cardSharer;
}

async function failFirstShare() {
  const cardSharer = await openPreview();
  cardSharer.shareCard.mockRejectedValueOnce(new Error('no activity found'));
  await pressButton('Share');
  expect(screen.getByText('The card couldn’t be shared.')).toBeOnTheScreen();
  return cardSharer;
}

beforeEach(() => {
  jest.mocked(captureRef).mockReset().mockResolvedValue(IMAGE_URI);
  jest.mocked(setStringAsync).mockReset().mockResolvedValue(true);
});

describe('the image', () => {
  it('holds the whole card by default', async () => {
    await openPreview();

    for (const expectedText of [
      'Quebao',
      /^2027\.01\.09/,
      'City adds twelve pumping stations',
      'The stations open by May.',
      'chóu',
      'To get ready before trouble comes.',
      /趕在颱風來臨前補強排水/,
      'xīn',
      'Far too little to solve the problem.',
      /多幾座抽水站恐怕只是/,
      'Source: 範例日報',
      SOURCE_URL,
      'Written and paired by AI',
    ]) {
      expect(within(getImage()).getByText(expectedText, HIDDEN)).toBeOnTheScreen();
    }
  });

  it.each([
    ['Positive', /綢/, /薪/],
    ['Negative', /薪/, /綢/],
  ])('and the message hold only the %s side once chosen', async (side, included, excluded) => {
    const { shareCard } = await openPreview();

    await pressControl('radio', side);
    await pressButton('Share');

    expect(getImage()).toHaveTextContent(included);
    expect(getImage()).not.toHaveTextContent(excluded);
    expect(shareCard.mock.lastCall[0].message).not.toMatch(excluded);
  });

  it('and the message lose the chosen negative side in student mode', async () => {
    const { shareCard } = await openPreview();
    await pressControl('radio', 'Negative');

    await act(() => updateSettings({ studentMode: true }));
    await pressButton('Share');

    expect(screen.queryAllByText(/薪|Negative|far too little/i, HIDDEN)).toEqual([]);
    expect(shareCard.mock.lastCall[0].message).not.toMatch(/薪|Negative/);
  });

  it.each([
    ['zh-Hant', /讀音與釋義：教育部《成語典》/],
    ['en', /Readings: 教育部《成語典》/],
  ] as const)('credits the ministry in %s for its text only', async (uiLang, expectedCredit) => {
    await openPreview({ uiLang });

    expect(getImage()).toHaveTextContent(expectedCredit);
  });

  it('still prints a link that exceeds the capacity of a QR code', async () => {
    const sourceUrl = 'https://example.com/'.padEnd(1000, '聞');
    server.content.stories = [buildNewsStory({ sourceUrl })];

    await openPreview();

    expect(within(getImage()).getByText(sourceUrl, HIDDEN)).toBeOnTheScreen();
  });
});

it('opens from the share button of a card', async () => {
  await renderApp();

  await pressButton('Share');

  expect(await screen.findByTestId('share-preview')).toBeOnTheScreen();
});

it('hides a sensitive story in student mode', async () => {
  server.content.stories = [buildNewsStory({ sensitive: true })];

  await renderApp('/share/story-1', { settings: { studentMode: true } });

  expect(await screen.findByText('This story is gone')).toBeOnTheScreen();
});

it('shares the image and the link in one call', async () => {
  const { shareCard } = await openPreview();

  await pressButton('Share');

  const expectedLines = [
    'City adds twelve pumping stations',
    'Positive: 未雨綢繆 (wèi yǔ chóu móu)',
    'Negative: 杯水車薪 (bēi shuǐ jū xīn)',
    'Source: 範例日報',
    SOURCE_URL,
  ];
  expect(shareCard.mock.calls).toEqual([
    [{ imageUri: IMAGE_URI, message: expectedLines.join('\n') }],
  ]);
});

it('shares no text on "Image only"', async () => {
  const { shareCard } = await openPreview();

  await pressButton('Image only');

  expect(shareCard).toHaveBeenCalledWith({ imageUri: IMAGE_URI });
});

it('shares once on a double tap', async () => {
  const { shareCard } = await openPreview();
  const button = screen.getByRole('button', { name: 'Share' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(shareCard).toHaveBeenCalledTimes(1);
});

it('shares nothing when the preview is closed during the capture', async () => {
  let finishCapture = (_imageUri: string) => {};
  jest.mocked(captureRef).mockReturnValue(new Promise((resolve) => (finishCapture = resolve)));
  const { shareCard } = await openPreview();
  await pressButton('Share');

  await pressButton('Back');
  await act(async () => finishCapture(IMAGE_URI));

  expect(shareCard).not.toHaveBeenCalled();
});

it('retries a failed share from its toast', async () => {
  const { shareCard } = await failFirstShare();

  await pressButton('Try again');

  expect(shareCard).toHaveBeenCalledTimes(2);
});

it('retries a failed capture from its toast', async () => {
  jest.mocked(captureRef).mockRejectedValueOnce(new Error('out of memory'));
  const { shareCard } = await openPreview();
  await pressButton('Share');

  await pressButton('Try again');

  expect(shareCard).toHaveBeenCalledTimes(1);
});

it('withdraws the retry when another side is chosen', async () => {
  await failFirstShare();

  await pressControl('radio', 'Positive');

  expect(screen.queryByText('The card couldn’t be shared.')).toBeNull();
});

it('copies the link', async () => {
  await openPreview();

  await pressButton('Copy link');

  expect(setStringAsync).toHaveBeenCalledWith(SOURCE_URL);
  expect(screen.getByText('Link copied')).toBeOnTheScreen();
});

it('says when the link could not be copied', async () => {
  jest.mocked(setStringAsync).mockRejectedValue(new Error('clipboard unavailable'));
  await openPreview();

  await pressButton('Copy link');

  expect(screen.getByText('The link couldn’t be copied.')).toBeOnTheScreen();
});
