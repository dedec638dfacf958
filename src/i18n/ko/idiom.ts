import type { idiom as source } from '../en/idiom';
import type { Translation } from '../messages';

export const idiom: Translation<typeof source> = {
  title: '성어',
  addFavorite: '즐겨찾기에 추가',
  removeFavorite: '즐겨찾기에서 삭제',
  report: '문제 신고',
  reading: {
    sandhi: '실제 발음(성조 변화)',
    second: '다른 발음',
  },
  meaning: {
    title: '뜻',
    usage: '용법',
    play: '중국어 뜻 듣기',
    playExplanation: '풀이 듣기',
    mainEntry: '기본형',
  },
  definition: '자세한 풀이',
  commonError: '틀리기 쉬운 점',
  examples: {
    title: '예문',
    play: '예문 %{number} 듣기',
    playTranslation: '번역 %{number} 듣기',
  },
  origin: {
    title: '유래',
    expand: '전체 읽기',
    collapse: '접기',
  },
  synonyms: '비슷한 성어',
  antonyms: '반대되는 성어',
  stories: '뉴스 속 쓰임',
  note: {
    title: '내 메모',
    placeholder: '외우는 요령이나 나만의 예문',
    saving: '저장 중…',
    saved: '저장됨',
    unsaved: '저장 안 됨',
    draft: '임시 저장',
    tooLong:
      '메모가 %{limit}자를 넘었어요. 전체 내용은 여기에 임시 저장되고, 줄이면 즐겨찾기에 저장돼요.',
  },
  discardedNote: {
    title: '이 메모의 다른 버전',
    message: '동기화 중에 최신 수정 내용으로 바뀌었어요. 복원하면 지금 메모 뒤에 추가돼요.',
    restore: '복원',
    restored: '아래의 내 메모에 추가했어요',
    delete: '삭제',
    deleted: '다른 버전을 삭제했어요',
  },
  source: {
    title: '출처',
    readingOnly: '발음: %{dictionary}',
    ownMeanings: '뜻과 나머지 내용: Quebao가 AI로 작성',
    modelParts: 'AI 작성: %{parts}',
    parts: {
      reading: '발음',
      meaning: '중국어 뜻',
      explanation: '한국어 풀이',
      polarity: '긍정/부정 분류',
      examples: '예문',
      origin: '유래',
    },
    authors: {
      dictionary: '대만 교육부',
      model: 'AI',
      moderator: 'Quebao 편집자',
    },
    notice:
      '교육부의 내용은 원문 그대로 보여 드려요. AI 표시가 있는 부분은 교육부 자료가 아니며 틀릴 수 있어요. 깃발을 눌러 알려 주세요.',
  },
  credit: {
    readingsOnly: '발음만 이 사전을 따랐어요. 뜻은 Quebao가 AI로 작성했어요.',
    terms: '이용 조건 (%{license})',
  },
  partial: {
    offline: '오프라인 · 다시 연결되면 예문과 나머지 내용을 불러와요',
    failed: '예문과 나머지 내용을 불러오지 못했어요',
  },
  unavailable: {
    title: '아직 이 성어를 불러올 수 없어요',
    offline: '오프라인 상태예요. 한 번만 연결하면 사전이 휴대폰에 저장돼요.',
  },
  unknown: {
    title: '사전에 없는 성어예요',
    action: '사전에서 검색',
  },
  hidden: {
    title: '학생 모드에서는 숨겨져요',
    message: '학생 모드에서는 긍정적인 성어만 보여 드려요.',
  },
};
