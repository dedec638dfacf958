// Runs the device's speech engine, with expo-speech and expo-audio mocked at their public API.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { deviceSpeechEngine } from '@/services/device/speechEngine';

import { ENTRY, installFakeTimeouts, openEntry } from '../idiom/fixtures';
import { pressButton } from '../interactions';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => {}) }));
jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: async () => [
    { identifier: 'meijia', name: 'Meijia', language: 'zh-TW', quality: 'Default' },
  ],
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
}));

const PLAY_LABEL = `Read ${ENTRY.text} aloud`;

const getOptions = (): any => jest.mocked(Speech.speak).mock.lastCall![1];
const pressLabel = (label: string) =>
  act(async () => fireEvent.press(screen.getByLabelText(label)));

beforeEach(async () => {
  jest.clearAllMocks();
  await openEntry({}, { services: { speechEngine: deviceSpeechEngine } });
});

it('acceptance 9: speaks only after the audio mode allows playback with the ringer muted', async () => {
  let resolveAudioMode = () => {};
  jest
    .mocked(setAudioModeAsync)
    .mockReturnValueOnce(new Promise((resolve) => (resolveAudioMode = resolve)));

  await pressButton(PLAY_LABEL);
  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true });
  expect(Speech.speak).not.toHaveBeenCalled();
  await act(async () => resolveAudioMode());

  expect(Speech.speak).toHaveBeenCalledTimes(1);
});

it('always passes a voice and a rate', async () => {
  await pressButton(PLAY_LABEL);

  expect(getOptions()).toMatchObject({ voice: 'meijia', language: 'zh-TW', rate: 1 });
});

it.each([
  ['playback ends', () => getOptions().onDone()],
  ['the user stops it', () => fireEvent.press(screen.getByLabelText('Stop reading'))],
  ['the system stops it', () => getOptions().onStopped()],
  ['playback fails', () => getOptions().onError(new Error('synthesis failed'))],
  ['the engine never answers', () => jest.advanceTimersByTime(5000)],
  [
    'the engine starts and never ends',
    () => {
      getOptions().onStart();
      jest.advanceTimersByTime(10_000);
    },
  ],
])('acceptance 9: resets the stop icon when %s', async (_description, endPlayback) => {
  installFakeTimeouts();
  await pressLabel(PLAY_LABEL);
  expect(screen.getByLabelText('Stop reading')).toBeOnTheScreen();

  await act(async () => endPlayback());

  expect(screen.queryByLabelText('Stop reading')).toBeNull();
});

it('lets a sentence play beyond the start timeout', async () => {
  installFakeTimeouts();
  await pressLabel('Read example 1 aloud');

  getOptions().onStart();
  await act(() => jest.advanceTimersByTimeAsync(8000));

  expect(screen.getByLabelText('Stop reading')).toBeOnTheScreen();
});
