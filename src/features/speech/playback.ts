import { create } from 'zustand';

import type { Voice } from '@/core/voices';
import { translateMessage } from '@/i18n/translate';
import type { SpeechEngine } from '@/services/speechEngine';
import { showToast } from '@/ui/toast';

// iOS fires no callback for a stale voice and never fires `onError`, so both phases time out.
const START_TIMEOUT_MS = 5000;
const TIMEOUT_MS_PER_CHARACTER = 600;

export interface SpeechRequest {
  /** Identifies the control that shows the stop icon. */
  controlId: string;
  text: string;
  voice: Voice;
  rate: number;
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
  const { text, voice, rate } = request;
  const isCurrent = (): boolean => usePlayback.getState().request === request;

  function handleFailure(): void {
    if (!isCurrent()) return;
    stopSpeech(engine);
    showToast({ kind: 'warning', message: translateMessage('speech.failed') });
  }

  function restartTimeout(timeoutMs: number): void {
    if (!isCurrent()) return;
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(handleFailure, timeoutMs);
  }

  usePlayback.setState({ request });
  restartTimeout(START_TIMEOUT_MS);
  try {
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
      onError: handleFailure,
    });
  } catch {
    handleFailure();
  }
}
