import type { Language } from '@/api/generated/types.gen';

export type { Language };

export const LANGUAGES = ['zh-Hant', 'en', 'ko', 'ja'] as const satisfies readonly Language[];

export interface LocalizedText {
  text: string;
  language: Language;
}

/** Returns the first supported language among the phone's BCP 47 `languageTags`, or English. */
export function matchLanguage(languageTags: readonly string[]): Language {
  const getPrimarySubtag = (tag: string): string | undefined => tag.split('-')[0];
  for (const tag of languageTags) {
    const match = LANGUAGES.find((item) => getPrimarySubtag(item) === getPrimarySubtag(tag));
    if (match) return match;
  }
  return 'en';
}

/**
 * Returns the translation for `language`. Data cached before a language change holds the previous
 * language, which the user reads better than none.
 */
export function findTranslation(
  textByLang: Readonly<Record<string, string>>,
  language: Language,
): LocalizedText | null {
  if (language === 'zh-Hant') return null;
  for (const candidate of [language, ...LANGUAGES]) {
    const text = textByLang[candidate];
    if (text && candidate !== 'zh-Hant') return { text, language: candidate };
  }
  return null;
}

export function localizeText(
  chineseText: string,
  textByLang: Readonly<Record<string, string>>,
  language: Language,
): LocalizedText {
  return findTranslation(textByLang, language) ?? { text: chineseText, language: 'zh-Hant' };
}

export function localizeMeaning(
  idiom: { meaning: string; meaningByLang: Readonly<Record<string, string>> },
  language: Language,
): LocalizedText {
  return localizeText(idiom.meaning, idiom.meaningByLang, language);
}
