import type { practice as source } from '../en/practice';
import type { Translation } from '../messages';

export const practice: Translation<typeof source> = {
  subtitle: '오늘의 성어를 내 것으로',
  streak: '%{count}일 연속 학습',
  resume: '이어서 하기 · %{count} / %{total}',
  correct: '정답',
  missed: '오답',
  reviewMisses: '틀린 성어 %{count}개 복습',
  noDictionary: {
    title: '아직 성어를 받지 못했어요',
    offline: '한 번만 연결해서 사전을 받으면 오프라인에서도 연습할 수 있어요.',
    badge: '연결이 필요해요',
  },
  tooFewIdioms: {
    title: '아직 성어가 부족해요',
    message: '문제를 만들려면 성어가 더 필요해요. 사전에 성어가 추가되면 다시 와 주세요.',
  },
};
