import type { quiz as source } from '../en/quiz';
import type { Translation } from '../messages';

export const quiz: Translation<typeof source> = {
  title: '뉴스 퀴즈',
  description: '오늘의 뉴스로 푸는 다섯 문제.',
  ready: '준비 완료',
  bestScore: '오늘 최고 점수 · %{count} / %{total}',
  later: {
    title: '나중에 다시 와 주세요',
    message: '오늘의 뉴스가 세 개 모이면 퀴즈가 열려요. 까치가 열심히 모으는 중이에요.',
    action: '십자말풀이 하기',
  },
  progress: '%{total}문제 중 %{count}번째',
  instruction: {
    story: '뉴스의 빈칸에 알맞은 성어는?',
    example: '문장의 빈칸에 알맞은 성어는?',
    meaning: '이런 뜻의 성어는?',
    idiom: '이 성어의 뜻은?',
  },
  correctOption: '정답',
  chosenOption: '내가 고른 답',
  feedback: {
    correct: '정답이에요!',
    incorrect: '아쉬워요! 정답은',
    added: '오답 노트에 담았어요',
  },
  continue: '계속',
  seeResults: '결과 보기',
  results: {
    score: '%{total}문제 중 %{count}개 정답',
    perfect: '모두 맞혔어요!',
    good: '잘했어요!',
    keepGoing: '틀린 문제는 복습하면 금방 익힐 수 있어요.',
    again: '한 번 더 풀기',
  },
};
