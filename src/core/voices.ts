import type { Language } from './languages';

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;

export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag; some Android engines write it with underscores. */
  languageTag: string;
  isEnhanced: boolean;
}

function getSubtags(voice: Voice): string[] {
  return voice.languageTag.toLowerCase().split(/[-_]/);
}

function speaksLanguage(voice: Voice, language: Language): boolean {
  const [primarySubtag, ...otherSubtags] = getSubtags(voice);
  if (language !== 'zh-Hant') return primarySubtag === language;
  const isCantonese = otherSubtags.some((subtag) => ['hk', 'mo', 'yue'].includes(subtag));
  return primarySubtag === 'cmn' || (primarySubtag === 'zh' && !isCantonese);
}

export function isTaiwanVoice(voice: Voice): boolean {
  return getSubtags(voice).includes('tw');
}

/** Returns the voices that speak `language`, best first. */
export function rankVoices(voices: readonly Voice[], language: Language): Voice[] {
  const getScore = (voice: Voice): number =>
    2 * Number(isTaiwanVoice(voice)) + Number(voice.isEnhanced);
  return voices
    .filter((voice) => speaksLanguage(voice, language))
    .sort((first, second) => getScore(second) - getScore(first));
}

export function chooseVoice(
  voices: readonly Voice[],
  language: Language,
  preferredId: string | null,
): Voice | undefined {
  const ranked = rankVoices(voices, language);
  return ranked.find((voice) => voice.id === preferredId) ?? ranked[0];
}

/** Replaces the idiom in `text` with the homophones that make a speech engine read it right. */
export function buildSpeechText(
  text: string,
  idiom: { text: string; speechText: string | null },
): string {
  return text.replaceAll(idiom.text, idiom.speechText ?? idiom.text);
}
