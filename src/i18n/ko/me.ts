import type { me as source } from '../en/me';
import type { Translation } from '../messages';

export const me: Translation<typeof source> = {
  guest: '게스트',
  stats: {
    streak: '연속 학습일',
    today: '오늘',
    total: '배운 성어',
    week: '최근 7일',
  },
  leaderboard: '순위표',
  goal: {
    title: '오늘의 목표',
    progress: '오늘의 목표: 성어 %{goal}개 중 %{learnedCount}개',
    remaining: '성어 %{count}개만 더 배우면 오늘의 목표 달성!',
    reached: '오늘의 목표 달성!',
    streak: '%{count}일 연속 학습 중이에요.',
    byDetail: '성어 상세 화면 열기',
    byQuiz: '퀴즈나 복습 문제 맞히기',
    byCrossword: '십자말풀이에서 성어 맞히기',
    rule: '같은 성어는 하루에 한 번만 집계돼요. 카드를 보기만 한 것은 포함되지 않아요.',
  },
};
