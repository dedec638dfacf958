import type { favorites as source } from '../en/favorites';
import type { Translation } from '../messages';

export const favorites: Translation<typeof source> = {
  searchPlaceholder: '成語・ピンイン・メモ',
  remove: 'お気に入りから削除',
  removed: '「%{idiom}」を削除しました',
  removedWithNote: '「%{idiom}」とメモを削除しました',
  export: 'CSVで書き出す',
  exportFailed: 'ファイルを書き出せませんでした。',
  empty: {
    title: 'お気に入りはまだありません',
    message: '成語の星をタップすると、メモと一緒にここに保存されます。',
    action: '成語を探す',
  },
  noMatch: {
    title: '一致するお気に入りがありません',
    message: '辞典には載っているかもしれません。',
    action: '辞典を検索',
  },
};
