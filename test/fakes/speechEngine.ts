import type { Voice } from '@/core/voices';
import type { SpeechEngine, Utterance } from '@/services/speechEngine';

export function buildVoice(id: string, languageTag: string): Voice {
  return { id, name: id, languageTag, isEnhanced: false };
}

export class FakeSpeechEngine implements SpeechEngine {
  voices: Voice[] = [
    { id: 'meijia', name: 'Meijia', languageTag: 'zh-TW', isEnhanced: false },
    { id: 'samantha', name: 'Samantha', languageTag: 'en-US', isEnhanced: false },
    { id: 'yuna', name: 'Yuna', languageTag: 'ko-KR', isEnhanced: false },
    { id: 'kyoko', name: 'Kyoko', languageTag: 'ja-JP', isEnhanced: false },
  ];
  utterances: Utterance[] = [];

  listVoices = async () => this.voices;
  enableSilentModePlayback = jest.fn(async () => {});
  startUtterance = (utterance: Utterance) => void this.utterances.push(utterance);
  stopUtterance = jest.fn(async () => {});
}
