import type { Language } from '@/core/languages';
import { listVisibleStories } from '@/core/stories';
import { isIdiomVisible } from '@/core/studentFilter';
import type { WrongItem } from '@/core/wrongItems';

import { buildIdiom, buildNewsStory } from '../builders';

const POSITIVE_HEADWORDS = `未雨綢繆 別出心裁 日新月異 一鳴驚人 同心協力 水落石出 雪中送炭 推陳出新
  一帆風順 一心一意 一日千里 一氣呵成 一目了然 一舉兩得 一見如故 一言九鼎 不遺餘力 事半功倍 事在人為
  以身作則 先見之明 兩全其美 出人頭地 出口成章 力爭上游 喜出望外 大功告成 天長地久 如魚得水 妙手回春
  實事求是 專心致志 平易近人 得心應手 心平氣和 志同道合 春風化雨 有目共睹 水到渠成 自食其力 見義勇為`;
const NEGATIVE_HEADWORDS = `杯水車薪 曇花一現 揠苗助長 青黃不接 紙上談兵 死灰復燃 美中不足 喧賓奪主
  一事無成 一落千丈 事與願違 入不敷出 力不從心 口是心非 大失所望 山窮水盡 得不償失 手足無措 有名無實`;

function buildIdioms(headwords: string, polarity: 'positive' | 'negative') {
  return headwords.split(/\s+/).map((text, index) =>
    buildIdiom({
      text,
      polarity,
      meaning: `釋義 ${polarity} ${index}。`,
      meaningByLang: { en: `A ${polarity} meaning, number ${index}.` },
    }),
  );
}

export const POSITIVE_IDIOMS = buildIdioms(POSITIVE_HEADWORDS, 'positive');
export const NEGATIVE_IDIOMS = buildIdioms(NEGATIVE_HEADWORDS, 'negative');
export const IDIOMS = [...POSITIVE_IDIOMS, ...NEGATIVE_IDIOMS];

export function getIdiom(id: string) {
  return IDIOMS.find((idiom) => idiom.id === id)!;
}

/** Story N pairs the Nth positive idiom with the Nth negative one. */
export function buildStories(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildNewsStory({
      id: `story-${index}`,
      headlineByLang: { en: `Headline ${index}` },
      positiveIdiomId: POSITIVE_IDIOMS[index].id,
      positiveText: `第${index}案可謂${POSITIVE_IDIOMS[index].text}。`,
      positiveTextByLang: { en: `Translation of positive text ${index}` },
      negativeIdiomId: NEGATIVE_IDIOMS[index].id,
      negativeText: `第${index}案恐怕${NEGATIVE_IDIOMS[index].text}。`,
      negativeTextByLang: { en: `Translation of negative text ${index}` },
    }),
  );
}

export function buildSource({
  stories = buildStories(8),
  idioms = IDIOMS,
  studentMode = false,
  language = 'en' as Language,
} = {}) {
  return {
    stories: listVisibleStories({ stories, idioms }, { language, studentMode }),
    idioms: idioms.filter((idiom) => isIdiomVisible(idiom, studentMode)),
    language,
  };
}

export function buildWrongItem(overrides: Partial<WrongItem> = {}): WrongItem {
  return {
    kind: 'quiz',
    refId: '未雨綢繆',
    missCount: 1,
    streak: 0,
    lastSeen: 1000,
    cleared: false,
    updatedAt: 1000,
    ...overrides,
  };
}
