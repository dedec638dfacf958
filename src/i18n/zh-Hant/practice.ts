import type { practice as source } from '../en/practice';
import type { Translation } from '../messages';

export const practice: Translation<typeof source> = {
  subtitle: '把今天的成語記牢',
  streak: '連續學習 %{count} 天',
  resume: '繼續 · 已完成 %{count} / %{total}',
  correct: '答對',
  missed: '答錯',
  reviewMisses: '複習 %{count} 道錯題',
  noDictionary: {
    title: '辭典還沒下載',
    offline: '請先連上網路下載辭典，之後離線也能練習。',
    badge: '需要連線',
  },
  tooFewIdioms: {
    title: '成語還不夠多',
    message: '目前的成語還不夠出題，等收錄更多成語後再來看看。',
  },
};
