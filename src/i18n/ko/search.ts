import type { search as source } from '../en/search';
import type { Translation } from '../messages';

export const search: Translation<typeof source> = {
  title: '성어 사전',
  placeholder: '한자, 병음 또는 뜻',
  hiddenCount: '학생 모드에서 성어 %{count}개를 숨겼어요.',
  tips: {
    title: '원하는 방식으로 찾아보세요',
    message:
      '한자, 주음부호, 병음, 뜻으로 찾을 수 있어요. 성조와 띄어쓰기는 생략해도 되고 오프라인에서도 검색할 수 있어요.',
  },
  inTheNews: '오늘 뉴스 속 성어',
  noMatch: {
    title: '일치하는 성어가 없어요',
    message: '글자 수를 줄이거나 성조를 빼고, 번체자로 입력해 보세요.',
    action: '검색어 지우기',
  },
  unavailable: {
    title: '아직 사전을 받지 못했어요',
    offline: '한 번만 연결하면 사전 전체가 휴대폰에 저장돼요.',
  },
};
