import type { settings as source } from '../en/settings';
import type { Translation } from '../messages';

export const settings: Translation<typeof source> = {
  title: '設定',
  learning: '学習',
  studentMode: {
    title: '学生モード',
    description: '刺激の強いニュースを隠し、肯定的な成語と全年齢向け広告だけを表示します。',
  },
  appearance: '外観',
  themeModes: {
    system: '自動',
    light: 'ライト',
    dark: 'ダーク',
  },
  themeColor: 'テーマカラー',
  themeColors: {
    blue: '瑠璃',
    green: '翡翠',
    purple: '葡萄',
    brown: '栗',
  },
  language: '言語',
  reminder: {
    title: '毎日のリマインダー',
    time: '通知する時刻',
    shortTime: '時刻',
    denied: 'オフ – システム設定で許可してください',
    failed: 'リマインダーを設定できませんでした。',
    notificationTitle: 'カササギがニュースを届けに来ました',
    notificationBody: '今日のニュースで、今日の成語を学びましょう。',
  },
};
