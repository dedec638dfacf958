import { create } from 'zustand';

import type { LocalizedText } from '@/core/languages';
import { chooseVoice } from '@/core/voices';
import { translateMessage } from '@/i18n/translate';
import type { SpeechEngine } from '@/services/speechEngine';
import { useSettings } from '@/storage/settings';
import { showToast } from '@/ui/toast';

import { loadVoices } from './useVoices';

// iOS fires no callback for a stale voice and never fires `onError`, so both phases time out.
const START_TIMEOUT_MS = 5000;
const TIMEOUT_MS_PER_CHARACTER = 600;

export interface SpeechRequest extends LocalizedText {
  /** Identifies the control that shows the stop icon. */
  controlId: string;
}

export const usePlayback = create<{ request: SpeechRequest | null }>(() => ({ request: null }));

let timeoutTimer: ReturnType<typeof setTimeout> | undefined;

function clearRequest(): void {
  clearTimeout(timeoutTimer);
  usePlayback.setState({ request: null });
}

export function stopSpeech(engine: SpeechEngine): void {
  clearRequest();
  engine.stopUtterance().catch(() => undefined);
}

/** The app's only way to speak. It replaces whatever is playing. */
export async function playSpeech(engine: SpeechEngine, request: SpeechRequest): Promise<void> {
  const { text, language } = request;
  const { voiceId, rate } = useSettings.getState();
  const isCurrent = (): boolean => usePlayback.getState().request === request;

  function handleFailure(messageKey: 'speech.failed' | 'speech.noVoice'): void {
    if (!isCurrent()) return;
    stopSpeech(engine);
    showToast({ kind: 'warning', message: translateMessage(messageKey) });
  }

  function restartTimeout(timeoutMs: number): void {
    if (!isCurrent()) return;
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(() => handleFailure('speech.failed'), timeoutMs);
  }

  usePlayback.setState({ request });
  restartTimeout(START_TIMEOUT_MS);
  try {
    const voice = chooseVoice(await loadVoices(engine), language, voiceId);
    if (!voice) return handleFailure('speech.noVoice');
    await engine.stopUtterance();
    await engine.enableSilentModePlayback();
    if (!isCurrent()) return;
    engine.startUtterance({
      text,
      voice,
      rate,
      onStart: () =>
        restartTimeout(START_TIMEOUT_MS + (text.length * TIMEOUT_MS_PER_CHARACTER) / rate),
      onEnd: () => isCurrent() && clearRequest(),
      onError: () => handleFailure('speech.failed'),
    });
  } catch {
    handleFailure('speech.failed');
  }
}
