import type { me as source } from '../en/me';
import type { Translation } from '../messages';

export const me: Translation<typeof source> = {
  guest: '訪客',
  stats: {
    streak: '連續天數',
    today: '今天已學',
    total: '累計成語',
    week: '最近七天',
  },
  leaderboard: '排行榜',
  goal: {
    title: '今日目標',
    progress: '今日目標 %{goal} 個成語，已學 %{learnedCount} 個',
    remaining: '再學 %{count} 個成語，就能達成今日目標。',
    reached: '今日目標達成！',
    streak: '已經連續學習 %{count} 天。',
    byDetail: '打開成語頁',
    byQuiz: '答對測驗或複習的題目',
    byCrossword: '在成語填字中解出一個成語',
    rule: '每個成語一天只算一次；只是看到卡片不算。',
  },
};
