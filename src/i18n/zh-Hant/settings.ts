import type { settings as source } from '../en/settings';
import type { Translation } from '../messages';

export const settings: Translation<typeof source> = {
  title: '設定',
  learning: '學習',
  studentMode: {
    title: '學生模式',
    description: '隱藏敏感新聞，只顯示褒義成語，廣告也適合所有年齡。',
  },
  appearance: '外觀',
  themeModes: {
    system: '跟隨系統',
    light: '淺色',
    dark: '深色',
  },
  themeColor: '主題色',
  themeColors: {
    blue: '藍鵲',
    green: '翠玉',
    purple: '紫梅',
    brown: '烏龍',
  },
  language: '介面語言',
  reminder: {
    title: '每日提醒',
    time: '提醒時間',
    shortTime: '時間',
    denied: '已關閉，請到系統設定開啟',
    failed: '無法設定提醒。',
    notificationTitle: '藍鵲來報信了',
    notificationBody: '讀今天的新聞，學今天的成語。',
  },
};
