import type { favorites as source } from '../en/favorites';
import type { Translation } from '../messages';

export const favorites: Translation<typeof source> = {
  searchPlaceholder: '成語、注音或筆記',
  remove: '取消收藏',
  removed: '已取消收藏「%{idiom}」',
  removedWithNote: '已取消收藏「%{idiom}」並刪除筆記',
  export: '匯出 CSV 檔',
  exportFailed: '無法匯出檔案。',
  empty: {
    title: '還沒有收藏',
    message: '在成語頁點一下星星，就能連同筆記收在這裡。',
    action: '去查成語',
  },
  noMatch: {
    title: '找不到符合的收藏',
    message: '也許辭典裡查得到。',
    action: '搜尋辭典',
  },
};
