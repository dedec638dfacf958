import type { crossword as source } from '../en/crossword';
import type { Translation } from '../messages';

export const crossword: Translation<typeof source> = {
  title: '십자말풀이',
  description: '매번 새로운 퍼즐이 나와요.',
  wordRange: '성어 5~8개',
  progress: '성어 %{total}개 중 %{count}개 완료',
  across: '가로 %{number}',
  down: '세로 %{number}',
  previousClue: '이전 힌트',
  nextClue: '다음 힌트',
  next: '다음',
  check: '채점',
  reveal: '정답 보기',
  erase: '지우기',
  cell: {
    position: '%{row}행 %{col}열',
    empty: '빈칸',
  },
  status: {
    given: '힌트 글자',
    solved: '정답',
    revealed: '정답 확인함',
    incorrect: '틀린 글자가 있어요',
  },
  checkResult: '정답 %{solvedCount}개, 고칠 성어 %{incorrectCount}개.',
  typing: {
    title: '성어 입력',
    field: '한자 네 글자',
    hint: '중국어 번체 주음부호 또는 병음 키보드로 입력해 주세요.',
    malformed: '한자 네 글자를 입력해 주세요.',
    conflict: '%{position}번째 글자는 정해져 있어요: %{character}',
    submit: '채우기',
  },
  saved: {
    delete: '저장된 퍼즐 삭제',
    deleted: '저장된 퍼즐을 삭제했어요',
    trimmed: '퍼즐은 %{count}개까지 저장돼서 가장 오래된 퍼즐을 지웠어요.',
  },
  hidden: {
    title: '이 퍼즐은 보관 중이에요',
    message: '지금은 볼 수 없는 성어가 들어 있어요. 진행 상황은 그대로 있어요.',
  },
  newBoard: '새 퍼즐',
  results: {
    title: '퍼즐 완성!',
    message: '성어 %{total}개 중 %{count}개를 스스로 풀었어요.',
  },
};
