import type { me as source } from '../en/me';
import type { Translation } from '../messages';

export const me: Translation<typeof source> = {
  guest: 'ゲスト',
  stats: {
    streak: '連続日数',
    today: '今日',
    total: '学んだ成語',
    week: '直近7日間',
  },
  leaderboard: 'ランキング',
  goal: {
    title: '今日の目標',
    progress: '今日の目標：成語%{goal}個中%{learnedCount}個',
    remaining: 'あと%{count}個で今日の目標達成です。',
    reached: '今日の目標を達成！',
    streak: '連続学習%{count}日目です。',
    byDetail: '成語の詳細を開く',
    byQuiz: 'クイズや復習で正解する',
    byCrossword: 'クロスワードで成語を解く',
    rule: '同じ成語は1日1回だけ数えます。カードを見ただけでは数えません。',
  },
};
