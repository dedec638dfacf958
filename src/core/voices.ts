import type { Language } from './languages';

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;
export const SPEECH_RATE_STEP = 0.1;

const PREFERRED_REGIONS: Record<Language, string> = {
  'zh-Hant': 'tw',
  en: 'us',
  ko: 'kr',
  ja: 'jp',
};
// iOS lists sound effects (Bells, Bubbles) and robotic voices beside its natural ones.
const NOVELTY_VOICE_ID = /^com\.apple\.(eloquence|speech\.synthesis)\./;
// Android names a voice with its identifier, such as cmn-tw-x-ctc-local.
const IDENTIFIER_NAME = /^[a-z]{2,3}([-_]|$)/;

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

export function speaksLanguage(voice: Voice, language: Language): boolean {
  const [primarySubtag, ...otherSubtags] = getSubtags(voice);
  if (language !== 'zh-Hant') return primarySubtag === language;
  const isCantonese = otherSubtags.some((subtag) => ['hk', 'mo', 'yue'].includes(subtag));
  return primarySubtag === 'cmn' || (primarySubtag === 'zh' && !isCantonese);
}

export function isTaiwanVoice(voice: Voice): boolean {
  return getSubtags(voice).includes('tw');
}

export function requiresNetwork(voice: Voice): boolean {
  return voice.id.endsWith('-network');
}

export function hasDisplayName(voice: Voice): boolean {
  return !IDENTIFIER_NAME.test(voice.name);
}

/** Returns the voices that speak `language`, best first. */
export function rankVoices(voices: readonly Voice[], language: Language): Voice[] {
  const getScore = (voice: Voice): number =>
    4 * Number(getSubtags(voice).includes(PREFERRED_REGIONS[language])) +
    2 * Number(!requiresNetwork(voice) && !NOVELTY_VOICE_ID.test(voice.id)) +
    Number(voice.isEnhanced);
  // Android returns an unordered set, so ties are broken by `id`.
  return voices
    .filter((voice) => speaksLanguage(voice, language))
    .sort((first, second) => getScore(second) - getScore(first) || (first.id < second.id ? -1 : 1));
}

export function chooseVoice(
  voices: readonly Voice[],
  language: Language,
  preferredId: string | null,
): Voice | undefined {
  const ranked = rankVoices(voices, language);
  return ranked.find((voice) => voice.id === preferredId) ?? ranked[0];
}

/** Rounds `rate` to one decimal inside the supported range. */
export function normalizeRate(rate: number): number {
  return Math.min(MAX_SPEECH_RATE, Math.max(MIN_SPEECH_RATE, Number(rate.toFixed(1))));
}

export function formatRate(rate: number): string {
  return `${rate.toFixed(1)}×`;
}

/** Replaces the idiom in `text` with the homophones that make a speech engine read it right. */
export function buildSpeechText(
  text: string,
  idiom: { text: string; speechText: string | null },
): string {
  return text.replaceAll(idiom.text, idiom.speechText ?? idiom.text);
}
