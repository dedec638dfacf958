import type { Voice } from '@/core/voices';

export interface Utterance {
  text: string;
  voice: Voice;
  rate: number;
  onStart: () => void;
  /** Called when playback ends or is stopped. */
  onEnd: () => void;
  onError: () => void;
}

export interface SpeechEngine {
  listVoices: () => Promise<Voice[]>;
  enableSilentModePlayback: () => Promise<void>;
  startUtterance: (utterance: Utterance) => void;
  stopUtterance: () => Promise<void>;
}
