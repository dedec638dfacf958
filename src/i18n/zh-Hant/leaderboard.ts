import type { leaderboard as source } from '../en/leaderboard';
import type { Translation } from '../messages';

export const leaderboard: Translation<typeof source> = {
  title: '排行榜',
  range: '期間',
  ranges: {
    day: '今天',
    week: '本週',
  },
  you: '你',
  nextRank: '你 · 再學 %{count} 個就能前進',
  entry: '第 %{rank} 名，%{name}，%{idioms}',
  unranked: '學一個成語就能上榜',
  participants: {
    day: '今天共有 %{count} 人上榜',
    week: '週一至今共有 %{count} 人上榜',
  },
  signIn: {
    title: '看看你排第幾名',
    message: '登入後就能和大家比一比每天學了幾個成語，排行榜上只會顯示你的暱稱。',
  },
  empty: {
    title: '第一名還空著',
    message: '只要學一個成語，第一名就是你的。',
  },
  unavailable: {
    title: '暫時無法載入排行榜',
    offline: '目前沒有網路。繼續學吧，連線後會自動送出今天的成績。',
  },
  stale: {
    offline: '目前沒有網路，名次可能不是最新的。',
    error: '暫時無法更新名次，稍後會自動重試。',
  },
};
