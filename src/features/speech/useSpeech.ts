import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

import type { LocalizedText } from '@/core/languages';
import { chooseVoice } from '@/core/voices';
import { useServices } from '@/services/Services';
import { useSettings } from '@/storage/settings';

import { playSpeech, stopSpeech, usePlayback } from './playback';
import { useVoices } from './useVoices';

interface SpeechControl {
  isPlaying: boolean;
  hasNoVoice: boolean;
  togglePlayback: () => void;
}

export function useSpeech({ text, language }: LocalizedText): SpeechControl {
  const controlId = useId();
  const { speechEngine } = useServices();
  const voices = useVoices();
  const voiceId = useSettings((settings) => settings.voiceId);
  const voice = voices && chooseVoice(voices, language, voiceId);
  const isPlaying = usePlayback(({ request }) => request?.controlId === controlId);

  useFocusEffect(
    useCallback(
      () => () => {
        if (usePlayback.getState().request?.controlId === controlId) stopSpeech(speechEngine);
      },
      [controlId, speechEngine],
    ),
  );

  function togglePlayback(): void {
    const { rate } = useSettings.getState();
    if (isPlaying) stopSpeech(speechEngine);
    else if (voice) void playSpeech(speechEngine, { controlId, text, voice, rate });
  }

  return { isPlaying, hasNoVoice: voices !== undefined && !voice, togglePlayback };
}
