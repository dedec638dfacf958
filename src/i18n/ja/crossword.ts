import type { crossword as source } from '../en/crossword';
import type { Translation } from '../messages';

export const crossword: Translation<typeof source> = {
  title: 'クロスワード',
  description: '毎回違う盤面で遊べます。',
  wordRange: '成語5〜8個',
  progress: '%{total}個中%{count}個完成',
  across: 'ヨコ%{number}',
  down: 'タテ%{number}',
  previousClue: '前のヒント',
  nextClue: '次のヒント',
  next: '次へ',
  check: 'チェック',
  reveal: '答えを見る',
  erase: '消す',
  cell: {
    position: '%{row}行%{col}列',
    empty: '空欄',
  },
  status: {
    given: 'ヒントの文字',
    solved: '正解',
    revealed: '答えを見た',
    incorrect: '違う文字があります',
  },
  checkResult: '正解は%{solvedCount}個、間違いは%{incorrectCount}個です。',
  typing: {
    title: '成語を入力',
    field: '漢字4文字',
    hint: '繁体字中国語の注音またはピンインのキーボードで入力してください。',
    malformed: '漢字をちょうど4文字入力してください。',
    conflict: '%{position}文字目は「%{character}」です。',
    submit: '入力する',
  },
  saved: {
    delete: '保存した盤面を削除',
    deleted: '保存した盤面を削除しました',
    trimmed: '保存できる盤面は%{count}つまでのため、最も古いものを削除しました。',
  },
  hidden: {
    title: 'この盤面は保管中です',
    message: '今は表示できない成語が含まれています。進み具合は保存されています。',
  },
  newBoard: '新しい盤面',
  results: {
    title: '完成！',
    message: '%{total}個中%{count}個を自力で解きました。',
  },
};
