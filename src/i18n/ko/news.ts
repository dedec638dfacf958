import type { news as source } from '../en/news';
import type { Translation } from '../messages';

export const news: Translation<typeof source> = {
  categories: {
    all: '전체',
    world: '국제',
    society: '사회',
    tech: '기술',
    culture: '문화',
    sports: '스포츠',
  },
  showList: '목록으로 보기',
  showCards: '카드로 보기',
  search: '성어 검색',
  yesterday: '어제',
  card: {
    more: '더 보기',
    share: '공유',
    flipToNegative: '부정적인 표현으로 뒤집기',
    flipToPositive: '긍정적인 표현으로 뒤집기',
    openSource: '%{source}에서 원문 읽기',
    playSummary: '요약 듣기',
    playRewrite: '문장 듣기',
    playTranslation: '번역 듣기',
    aiMark: 'AI가 요약하고 성어를 골랐어요',
    corrected: '정정됨',
  },
  negativeInfo: {
    label: '부정적인 성어란?',
    title: '사람이 아니라 사건에 대한 말',
    message:
      '까마귀는 뉴스 속 위험과 한계를 짚어 줘요. 부정적인 성어는 사건만 묘사하며 특정 개인을 가리키지 않아요. 논평이 아니라 언어 학습을 위한 표현이에요.',
  },
  offlineBanner: '오프라인 · 저장된 뉴스를 보여 드려요',
  staleBanner: '업데이트 실패 · 저장된 뉴스를 보여 드려요',
  unavailable: {
    title: '아직 뉴스를 받을 수 없어요',
    offline: '오프라인 상태예요. 한 번만 연결하면 최근 사흘 치 뉴스가 휴대폰에 저장돼요.',
    visitPark: '그동안 공원 둘러보기',
  },
  empty: {
    title: '아직 뉴스가 없어요',
    message: '까치가 오늘의 소식을 모으러 나갔어요.',
    categoryMessage: '최근 사흘 동안 이 분야의 뉴스가 없어요.',
    showAll: '전체 뉴스 보기',
  },
  missingStory: {
    title: '이 뉴스는 볼 수 없어요',
    message: '뉴스는 사흘 동안만 보관돼요. 오늘의 뉴스를 확인해 보세요.',
  },
  welcome: {
    message: '카드를 눌러 뒤집으면 다른 관점이 나와요. 성어를 누르면 자세히 배울 수 있어요.',
    studentMessage: '카드에는 긍정적인 표현만 나와요. 성어를 누르면 자세히 배울 수 있어요.',
    title: '환영해요!',
  },
};
