import { act, screen, waitFor } from '@testing-library/react-native';

import type { Voice } from '@/core/voices';
import { translateMessage } from '@/i18n/translate';

import { NEGATIVE_IDIOM } from '../builders';
import { setAppState } from '../fakes/device';
import { buildVoice, FakeSpeechEngine } from '../fakes/speechEngine';
import { ENTRY, openEntry, waitForQueries } from '../idiom/fixtures';
import { pressButton, pressControl } from '../interactions';
import { renderApp, restartApp } from '../renderApp';

const PLAY_LABEL = `Read ${ENTRY.text} aloud`;
const CANTONESE_VOICE = buildVoice('Sinji', 'zh-HK');
const CHINESE_VOICES = [
  CANTONESE_VOICE,
  buildVoice('Lili', 'zh-CN'),
  buildVoice('Meijia', 'zh-TW'),
];

function openWithVoices(voices: Voice[]) {
  return openEntry(
    {},
    { services: { speechEngine: Object.assign(new FakeSpeechEngine(), { voices }) } },
  );
}

describe('playback', () => {
  it.each([
    [PLAY_LABEL, '一甘二淨'],
    ['Read example 1 aloud', '哥哥把廚房擦得一甘二淨。'],
  ])('sends the speech text for "%s"', async (label, text) => {
    const { speechEngine } = await openEntry({ speechText: '一甘二淨' });

    await pressButton(label);

    expect(speechEngine.utterances).toMatchObject([{ text }]);
  });

  it.each([
    ['en', 'en-US'],
    ['ko', 'ko-KR'],
    ['ja', 'ja-JP'],
  ] as const)('reads the %s explanation in a %s voice', async (uiLang, languageTag) => {
    const { speechEngine } = await openEntry({}, { settings: { uiLang, voiceId: 'meijia' } });

    await pressButton(translateMessage('idiom.meaning.playExplanation'));

    expect(speechEngine.utterances).toMatchObject([
      { text: ENTRY.meaningByLang[uiLang], voice: { languageTag } },
    ]);
  });

  it('ignores the end of an utterance that another has replaced', async () => {
    const { speechEngine } = await openEntry();
    await pressButton(PLAY_LABEL);
    await pressButton('Read example 1 aloud');

    act(() => speechEngine.utterances[0].onEnd());

    expect(screen.getAllByLabelText('Stop reading')).toHaveLength(1);
  });

  it.each([
    ['another text is played', () => pressButton('Read example 1 aloud')],
    ['the user goes back', () => pressButton('Back')],
    ['another screen opens', () => pressControl('link', NEGATIVE_IDIOM.text)],
    ['the app goes to the background', () => setAppState('background')],
  ])('stops when %s', async (_description, interruptPlayback) => {
    const { speechEngine } = await openEntry({ antonyms: [NEGATIVE_IDIOM.id] });
    await pressButton(PLAY_LABEL);
    speechEngine.stopUtterance.mockClear();

    await interruptPlayback();
    await waitForQueries();

    expect(speechEngine.stopUtterance).toHaveBeenCalledTimes(1);
  });

  it('plays a request made before the engine has listed its voices', async () => {
    const speechEngine = new FakeSpeechEngine();
    let resolveVoices = (_voices: Voice[]) => {};
    const pendingVoices = new Promise<Voice[]>((resolve) => (resolveVoices = resolve));
    speechEngine.listVoices = () => pendingVoices;
    await renderApp('/sheets/speech', { services: { speechEngine } });

    await pressButton('Preview');
    resolveVoices(CHINESE_VOICES);

    await waitFor(() => expect(speechEngine.utterances).toHaveLength(1));
  });
});

describe('with no Mandarin voice', () => {
  it.each([
    ['only Cantonese', [CANTONESE_VOICE]],
    ['no voice', []],
  ])('disables the play button when the engine has %s', async (_description, voices) => {
    await openWithVoices(voices);

    await waitFor(() => expect(screen.getByLabelText(PLAY_LABEL)).toBeDisabled());
  });

  it('says how to add a voice when a disabled button is tapped', async () => {
    await openWithVoices([CANTONESE_VOICE]);

    await pressButton('Read example 1 aloud');

    expect(screen.getByText(/Add one in system settings/)).toBeOnTheScreen();
  });

  it('enables the button when the user returns with a voice installed', async () => {
    const { speechEngine } = await openWithVoices([CANTONESE_VOICE]);

    await setAppState('background');
    speechEngine.voices = CHINESE_VOICES;
    await setAppState('active');

    await waitFor(() => expect(screen.getByLabelText(PLAY_LABEL)).toBeEnabled());
  });
});

describe('pickers', () => {
  async function openPickers(voices = CHINESE_VOICES) {
    const { speechEngine } = await openWithVoices(voices);
    await pressButton(/^Voice, /);
    return speechEngine;
  }

  it('lists Taiwan first, labels other Mandarin and omits Cantonese', async () => {
    await openPickers();

    expect(screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel)).toEqual([
      'Meijia, Taiwan Mandarin',
      'Lili, Other Mandarin: some readings differ',
    ]);
  });

  it('numbers a voice whose name is an identifier', async () => {
    await openPickers([buildVoice('cmn-tw-x-ctc-network', 'zh-TW')]);

    expect(screen.getByRole('radio')).toHaveAccessibleName(
      'Voice 1, Taiwan Mandarin · Needs internet',
    );
  });

  it('previews the idiom in the picked voice', async () => {
    const speechEngine = await openPickers();

    await pressControl('radio', /^Lili/);

    expect(speechEngine.utterances).toMatchObject([{ text: ENTRY.text, voice: { id: 'Lili' } }]);
  });

  it('previews the idiom at the new speed', async () => {
    const speechEngine = await openPickers();

    await pressButton('Slower');

    expect(speechEngine.utterances).toMatchObject([{ rate: 0.9 }]);
  });

  it('offers no speed above 1.5×', async () => {
    await renderApp('/sheets/speech', { settings: { rate: 1.4 } });

    await pressButton('Faster');
    await waitForQueries();

    expect(screen.getByLabelText('Faster')).toBeDisabled();
  });

  it('uses the speed from Settings after a restart', async () => {
    await renderApp('/settings');
    await pressButton('Speed, 1.0×');
    await pressButton('Faster');

    const { speechEngine } = await restartApp(`/idiom/${NEGATIVE_IDIOM.id}`);
    await pressButton(`Read ${NEGATIVE_IDIOM.text} aloud`);

    expect(speechEngine.utterances).toMatchObject([{ rate: 1.1 }]);
  });
});
