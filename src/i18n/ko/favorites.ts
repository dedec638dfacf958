import type { favorites as source } from '../en/favorites';
import type { Translation } from '../messages';

export const favorites: Translation<typeof source> = {
  searchPlaceholder: '성어, 병음 또는 메모',
  remove: '즐겨찾기에서 삭제',
  removed: '‘%{idiom}’ 즐겨찾기를 삭제했어요',
  removedWithNote: '‘%{idiom}’ 즐겨찾기와 메모를 삭제했어요',
  export: 'CSV로 내보내기',
  exportFailed: '파일을 내보내지 못했어요.',
  empty: {
    title: '아직 즐겨찾기가 없어요',
    message: '성어 화면에서 별을 누르면 메모와 함께 여기에 모여요.',
    action: '성어 찾아보기',
  },
  noMatch: {
    title: '일치하는 즐겨찾기가 없어요',
    message: '사전에는 있을지도 몰라요.',
    action: '사전에서 검색',
  },
};
