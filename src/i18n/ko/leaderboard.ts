import type { leaderboard as source } from '../en/leaderboard';
import type { Translation } from '../messages';

export const leaderboard: Translation<typeof source> = {
  title: '순위표',
  range: '기간',
  ranges: {
    day: '오늘',
    week: '이번 주',
  },
  you: '나',
  nextRank: '나 · %{count}개 더 배우면 순위 상승',
  entry: '%{rank}위, %{name}, %{idioms}',
  unranked: '성어를 하나 배우면 순위에 올라요',
  participants: {
    day: '오늘 %{count}명 참여',
    week: '월요일부터 %{count}명 참여',
  },
  signIn: {
    title: '내 순위는 몇 위일까요?',
    message: '로그인하고 매일 배운 성어 수를 다른 학습자와 비교해 보세요. 닉네임만 표시돼요.',
  },
  empty: {
    title: '1위 자리가 비어 있어요',
    message: '성어를 하나만 배워도 1위예요.',
  },
  unavailable: {
    title: '순위표를 불러올 수 없어요',
    offline: '오프라인 상태예요. 오늘 기록은 다시 연결되면 전송되니 계속 학습해도 돼요.',
  },
  stale: {
    offline: '오프라인 상태라 최신 순위가 아닐 수 있어요.',
    error: '순위를 업데이트하지 못했어요. 자동으로 다시 시도할게요.',
  },
};
