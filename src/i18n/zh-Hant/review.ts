import type { review as source } from '../en/review';
import type { Translation } from '../messages';

export const review: Translation<typeof source> = {
  title: '錯題本',
  description: '連續答對兩次就能消除。',
  pendingCount: '%{count} 題待複習',
  nothingPending: '沒有待複習的題目',
  start: '開始複習',
  missCount: '答錯 %{count} 次',
  streak: '連續答對 %{count} / %{total}',
  cleared: '已消除',
  empty: {
    message: '測驗答錯或填字看了答案的成語，都會收在這裡。',
    action: '去做新聞測驗',
  },
  feedback: {
    oneMore: '再答對一次就能消除',
    cleared: '已從錯題本消除',
    reset: '先留在錯題本，下次再挑戰',
  },
  results: {
    title: '已消除 %{count} / %{total} 題',
    empty: '錯題本清空了！',
    again: '繼續複習',
  },
};
