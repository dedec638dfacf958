import type { leaderboard as source } from '../en/leaderboard';
import type { Translation } from '../messages';

export const leaderboard: Translation<typeof source> = {
  title: 'ランキング',
  range: '期間',
  ranges: {
    day: '今日',
    week: '今週',
  },
  you: 'あなた',
  nextRank: 'あなた · あと%{count}個で順位アップ',
  entry: '%{rank}位、%{name}、%{idioms}',
  unranked: '成語を1つ学ぶと順位がつきます',
  participants: {
    day: '今日の参加者は%{count}人',
    week: '月曜日からの参加者は%{count}人',
  },
  signIn: {
    title: 'あなたは何位？',
    message:
      'ログインして、毎日学んだ成語の数をみんなと比べましょう。表示されるのはニックネームだけです。',
  },
  empty: {
    title: '1位はまだ空いています',
    message: '成語を1つ学べば、あなたが1位です。',
  },
  unavailable: {
    title: 'ランキングを読み込めません',
    offline: 'オフラインです。今日の記録は、再接続したときに送信されます。',
  },
  stale: {
    offline: 'オフラインのため、最新の順位ではない可能性があります。',
    error: '順位を更新できませんでした。自動で再試行します。',
  },
};
