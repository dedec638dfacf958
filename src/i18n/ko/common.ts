import type { common as source } from '../en/common';
import type { Translation } from '../messages';

export const common: Translation<typeof source> = {
  appName: 'Quebao',
  tagline: '뉴스 하나, 성어 둘',
  back: '뒤로',
  close: '닫기',
  cancel: '취소',
  clear: '지우기',
  done: '완료',
  gotIt: '확인',
  retry: '다시 시도',
  undo: '실행 취소',
  loading: '불러오는 중',
  on: '켜짐',
  off: '꺼짐',
  idiomCount: '성어 %{count}개',
  tabs: {
    news: '뉴스',
    practice: '연습',
    park: '공원',
    favorites: '즐겨찾기',
    me: '내 정보',
  },
  polarity: {
    positive: '긍정',
    negative: '부정',
    neutral: '중립',
  },
  errors: {
    unreachable: '서버에 연결할 수 없어요. 네트워크를 확인해 주세요.',
    server: '서버에 문제가 생겼어요. 잠시 후 다시 시도해 주세요.',
    unexpectedResponse: '네트워크 응답이 올바르지 않아요. Wi-Fi 로그인이 필요할 수 있어요.',
    rateLimited: '요청이 너무 많아요. 잠시만 기다려 주세요.',
    notFound: '더 이상 볼 수 없는 내용이에요.',
    refused: '서버에서 요청을 처리하지 못했어요.',
    linkFailed: '링크를 열 수 없어요.',
  },
  storage: {
    readFailed: '일부 데이터를 읽을 수 없어 따로 보관했어요. 나머지는 그대로예요.',
    writeFailed: '최근 변경 사항을 아직 저장하지 못했어요. 저장 공간을 확보해 주세요.',
  },
  notFound: {
    title: '페이지가 날아가 버렸어요',
    message: '링크가 오래되었거나 잘못 입력된 것 같아요.',
    action: '오늘의 뉴스 보기',
  },
  crash: {
    title: '문제가 생겼어요',
    message: '화면을 표시할 수 없어요. 즐겨찾기와 메모는 그대로 있어요.',
  },
};
