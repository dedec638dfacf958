import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

import type { LocalizedText } from '@/core/languages';
import { speaksLanguage } from '@/core/voices';
import { useServices } from '@/services/Services';

import { playSpeech, stopSpeech, usePlayback } from './playback';
import { useVoices } from './useVoices';

interface SpeechControl {
  isPlaying: boolean;
  hasNoVoice: boolean;
  startPlayback: () => void;
  togglePlayback: () => void;
}

export function useSpeech({ text, language }: LocalizedText): SpeechControl {
  // A list recycles a row's control for another text, which must not inherit the playback.
  const controlId = useId() + text;
  const { speechEngine } = useServices();
  const hasNoVoice = useVoices()?.some((voice) => speaksLanguage(voice, language)) === false;
  const isPlaying = usePlayback(({ request }) => request?.controlId === controlId);

  useFocusEffect(
    useCallback(() => {
      function stopOwnPlayback(): void {
        if (usePlayback.getState().request?.controlId === controlId) stopSpeech(speechEngine);
      }
      // In the background Android keeps speaking, and iOS suspends speech without a callback.
      const unsubscribe = focusManager.subscribe((isActive) => !isActive && stopOwnPlayback());
      return () => {
        unsubscribe();
        stopOwnPlayback();
      };
    }, [controlId, speechEngine]),
  );

  function startPlayback(): void {
    if (!hasNoVoice) void playSpeech(speechEngine, { controlId, text, language });
  }

  const togglePlayback = isPlaying ? (): void => stopSpeech(speechEngine) : startPlayback;
  return { isPlaying, hasNoVoice, startPlayback, togglePlayback };
}
