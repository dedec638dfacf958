import type { review as source } from '../en/review';
import type { Translation } from '../messages';

export const review: Translation<typeof source> = {
  title: '間違いノート',
  description: '2回続けて正解するとクリア。',
  pendingCount: '復習待ち%{count}個',
  nothingPending: '復習待ちはありません',
  start: '復習する',
  missCount: 'ミス%{count}回',
  streak: '連続正解 %{count} / %{total}',
  cleared: 'クリア',
  empty: {
    message: 'クイズでまちがえた成語や、クロスワードで答えを見た成語がここに集まります。',
    action: 'ニュースクイズに挑戦',
  },
  feedback: {
    oneMore: 'あと1回正解でクリア',
    cleared: '間違いノートから消えました',
    reset: '間違いノートでまた挑戦しましょう',
  },
  results: {
    title: '%{total}個中%{count}個クリア',
    empty: '間違いノートが空になりました！',
    again: '復習を続ける',
  },
};
