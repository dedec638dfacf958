import {
  chooseVoice,
  hasDisplayName,
  isTaiwanVoice,
  rankVoices,
  requiresNetwork,
  type Voice,
} from '@/core/voices';
import { type Translate, useTranslate } from '@/i18n/translate';
import { useSettings } from '@/storage/settings';

import { useVoices } from './useVoices';

export interface VoiceOption {
  id: string;
  name: string;
  description: string;
  isSelected: boolean;
}

function describeVoice(voice: Voice, translate: Translate): string {
  return [
    translate(isTaiwanVoice(voice) ? 'speech.taiwanMandarin' : 'speech.otherMandarin'),
    voice.isEnhanced && translate('speech.enhanced'),
    requiresNetwork(voice) && translate('speech.needsNetwork'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The Mandarin voices, best first, or undefined while the engine lists them. */
export function useVoiceOptions(): VoiceOption[] | undefined {
  const translate = useTranslate();
  const voices = useVoices();
  const voiceId = useSettings((settings) => settings.voiceId);
  if (!voices) return undefined;
  const selectedVoice = chooseVoice(voices, 'zh-Hant', voiceId);
  return rankVoices(voices, 'zh-Hant').map((voice, index) => ({
    id: voice.id,
    name: hasDisplayName(voice)
      ? voice.name
      : translate('speech.numberedVoice', { number: index + 1 }),
    description: describeVoice(voice, translate),
    isSelected: voice === selectedVoice,
  }));
}

export function useSelectedVoiceName(): string | undefined {
  const translate = useTranslate();
  const options = useVoiceOptions();
  if (options?.length === 0) return translate('speech.missingVoice');
  return options?.find((option) => option.isSelected)?.name;
}
