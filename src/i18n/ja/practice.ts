import type { practice as source } from '../en/practice';
import type { Translation } from '../messages';

export const practice: Translation<typeof source> = {
  subtitle: '今日の成語を覚えましょう',
  streak: '連続学習%{count}日',
  resume: '続きから · %{count} / %{total}',
  correct: '正解',
  missed: '不正解',
  reviewMisses: '間違えた%{count}個を復習',
  noDictionary: {
    title: '成語がまだ届いていません',
    offline: '一度接続して辞典をダウンロードすれば、オフラインでも練習できます。',
    badge: '接続が必要です',
  },
  tooFewIdioms: {
    title: '成語がまだ足りません',
    message: '問題を作るには、もう少し成語が必要です。収録数が増えてからお試しください。',
  },
};
