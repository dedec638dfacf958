import type { review as source } from '../en/review';
import type { Translation } from '../messages';

export const review: Translation<typeof source> = {
  title: '오답 노트',
  description: '두 번 연속 맞히면 사라져요.',
  pendingCount: '복습할 성어 %{count}개',
  nothingPending: '복습할 성어가 없어요',
  start: '복습하기',
  missCount: '%{count}번 틀림',
  streak: '연속 정답 %{count} / %{total}',
  cleared: '완료',
  empty: {
    message: '퀴즈에서 틀리거나 십자말풀이에서 정답을 본 성어가 여기에 모여요.',
    action: '뉴스 퀴즈 풀기',
  },
  feedback: {
    oneMore: '한 번 더 맞히면 사라져요',
    cleared: '오답 노트에서 지웠어요',
    reset: '오답 노트에 남겨 둘게요',
  },
  results: {
    title: '%{total}개 중 %{count}개 완료',
    empty: '오답 노트를 모두 비웠어요!',
    again: '계속 복습하기',
  },
};
