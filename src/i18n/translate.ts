import { I18n } from 'i18n-js';
import { useCallback } from 'react';

import type { Language } from '@/core/languages';
import { useSettings } from '@/storage/settings';

import { en } from './en';
import { ja } from './ja';
import { ko } from './ko';
import type { KeyPath } from './messages';
import { zhHant } from './zh-Hant';

export type MessageKey = KeyPath<typeof en>;
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

const i18n = new I18n({ 'zh-Hant': zhHant, en, ko, ja });

export function useLanguage(): Language {
  return useSettings((settings) => settings.uiLang);
}

export function useTranslate(): Translate {
  const locale = useLanguage();
  return useCallback((key, values) => i18n.t(key, { ...values, locale }), [locale]);
}

/** For code outside components. A component uses `useTranslate`, which follows language changes. */
export const translateMessage: Translate = (key, values) =>
  i18n.t(key, { ...values, locale: useSettings.getState().uiLang });
