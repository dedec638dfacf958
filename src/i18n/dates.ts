import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { ko } from 'date-fns/locale/ko';
import { zhTW } from 'date-fns/locale/zh-TW';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '@/core/languages';

const MINUTE_MS = 60_000;
const LOCALES = { 'zh-Hant': zhTW, en: enUS, ko, ja };
const DAY_PATTERNS: Record<Language, string> = {
  'zh-Hant': 'M月d日 EEEE',
  en: 'EEEE, MMM d',
  ko: 'M월 d일 EEEE',
  ja: 'M月d日 EEEE',
};

export function formatDay(isoDate: string, language: Language): string {
  return format(parseISO(isoDate), DAY_PATTERNS[language], { locale: LOCALES[language] });
}

export function formatWeekdayInitial(isoDate: string, language: Language): string {
  return format(parseISO(isoDate), 'EEEEE', { locale: LOCALES[language] });
}

/** Says how long ago `time` was; at least a minute, also when the phone's clock is behind. */
export function formatAge(time: number, now: number, language: Language): string {
  return formatDistanceStrict(Math.min(time, now - MINUTE_MS), now, {
    addSuffix: true,
    roundingMethod: 'floor',
    locale: LOCALES[language],
  });
}
