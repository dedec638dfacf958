import type { idiom as source } from '../en/idiom';
import type { Translation } from '../messages';

export const idiom: Translation<typeof source> = {
  title: '成語',
  addFavorite: '加入收藏',
  removeFavorite: '取消收藏',
  report: '回報問題',
  reading: {
    sandhi: '口語變調',
    second: '又讀',
  },
  meaning: {
    title: '語義',
    usage: '用法',
    play: '朗讀語義',
    playExplanation: '朗讀解說',
    mainEntry: '參見主條',
  },
  definition: '釋義',
  commonError: '形音辨誤',
  examples: {
    title: '例句',
    play: '朗讀例句 %{number}',
    playTranslation: '朗讀翻譯 %{number}',
  },
  origin: {
    title: '典故',
    expand: '閱讀全文',
    collapse: '收合',
  },
  synonyms: '近義成語',
  antonyms: '反義成語',
  stories: '新聞裡的用法',
  note: {
    title: '我的筆記',
    placeholder: '寫下記憶訣竅，或自己造個句子',
    saving: '儲存中…',
    saved: '已儲存',
    unsaved: '尚未儲存',
    draft: '草稿',
    tooLong: '筆記超過 %{limit} 字了。全文會先留在這裡當草稿，縮短後就會存入收藏。',
  },
  discardedNote: {
    title: '這則筆記有另一個版本',
    message: '這個版本在同步時被較新的修改取代了。還原後會接在目前的筆記後面。',
    restore: '還原',
    restored: '已加入下方的筆記',
    delete: '刪除',
    deleted: '已刪除另一個版本',
  },
  source: {
    title: '資料來源',
    readingOnly: '讀音：%{dictionary}',
    ownMeanings: '語義及其餘內容：鵲報自編，由 AI 撰寫',
    modelParts: '由 AI 撰寫：%{parts}',
    parts: {
      reading: '讀音',
      meaning: '語義',
      explanation: '外語解說',
      polarity: '褒貶',
      examples: '例句',
      origin: '典故',
    },
    authors: {
      dictionary: '教育部',
      model: 'AI',
      moderator: '鵲報編輯',
    },
    notice: '教育部的內容一字未改。標示 AI 的部分並非出自教育部，可能有誤，歡迎點旗子圖示回報。',
  },
  credit: {
    readingsOnly: '只有讀音依據這部辭典，語義由鵲報以 AI 編寫。',
    terms: '授權條款（%{license}）',
  },
  partial: {
    offline: '離線中 · 連線後就會載入例句等其餘內容',
    failed: '無法載入例句等其餘內容',
  },
  unavailable: {
    title: '暫時無法載入這個成語',
    offline: '目前沒有網路。只要連線一次，辭典就會留在手機裡。',
  },
  unknown: {
    title: '辭典裡沒有這個成語',
    action: '搜尋辭典',
  },
  hidden: {
    title: '學生模式不顯示這個成語',
    message: '學生模式只顯示褒義成語。',
  },
};
