import type { about as source } from '../en/about';
import type { Translation } from '../messages';

export const about: Translation<typeof source> = {
  title: 'Quebao 정보',
  version: '버전 %{version}',
  ai: {
    title: 'AI가 작성하는 내용',
    message:
      '제목, 요약, 성어 선정, 두 가지 표현, 번역과 대부분의 예문은 AI가 작성하므로 틀릴 수 있어요. 카드나 성어 화면에서 신고해 주세요. 발음은 대만 교육부 사전을 따르며, 별도 표시가 없으면 중국어 뜻풀이도 같은 사전에서 가져와요.',
  },
  data: {
    title: '서버에 보관되는 정보',
    guest:
      '게스트의 기록은 이 휴대폰과 휴대폰 백업에만 남아요. 서버에는 직접 보낸 신고만 보관돼요.',
    account:
      '로그인하면 Google 또는 Apple 계정 식별자, 로그인 세션, 닉네임, 즐겨찾기, 메모, 오답 노트, 하루 학습량도 보관돼요. 이름과 이메일은 저장하지 않아요. 계정을 삭제하면 모두 지워져요.',
  },
  dictionaries: '사전',
  fonts: '글꼴과 아이콘',
};
