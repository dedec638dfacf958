import type { crossword as source } from '../en/crossword';
import type { Translation } from '../messages';

export const crossword: Translation<typeof source> = {
  title: '成語填字',
  description: '每次都是全新的題目。',
  wordRange: '5 到 8 個成語',
  progress: '共 %{total} 個成語，已完成 %{count} 個',
  across: '橫 %{number}',
  down: '直 %{number}',
  previousClue: '上一個提示',
  nextClue: '下一個提示',
  next: '下一題',
  check: '檢查',
  reveal: '看答案',
  erase: '刪除',
  cell: {
    position: '第 %{row} 列，第 %{col} 格',
    empty: '空格',
  },
  status: {
    given: '提示字',
    solved: '答對了',
    revealed: '已看答案',
    incorrect: '有字不對',
  },
  checkResult: '答對 %{solvedCount} 個，%{incorrectCount} 個要修改。',
  typing: {
    title: '輸入成語',
    field: '四個字',
    hint: '請用注音或拼音輸入法，輸入完整的成語。',
    malformed: '請輸入四個國字。',
    conflict: '第 %{position} 個字應該是「%{character}」。',
    submit: '填入',
  },
  saved: {
    delete: '刪除這盤進度',
    deleted: '已刪除這盤進度',
    trimmed: '最多保留 %{count} 盤進度，已移除最舊的。',
  },
  hidden: {
    title: '這盤先幫你收著',
    message: '其中有些成語目前無法顯示，你的進度都還在。',
  },
  newBoard: '再玩一盤',
  results: {
    title: '完成了！',
    message: '%{total} 個成語中，你自己解出了 %{count} 個。',
  },
};
