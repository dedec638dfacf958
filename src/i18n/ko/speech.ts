import type { speech as source } from '../en/speech';
import type { Translation } from '../messages';

export const speech: Translation<typeof source> = {
  playIdiom: '%{idiom} 듣기',
  stop: '재생 중지',
  failed: '음성을 재생하지 못했어요. 다시 시도해 주세요.',
  noVoice:
    '이 언어의 음성이 없어요. 시스템 설정의 ‘텍스트 음성 변환’ 또는 ‘콘텐츠 말하기’에서 추가해 주세요.',
  noMandarinVoice:
    '중국어 음성이 없어요. 시스템 설정의 ‘텍스트 음성 변환’ 또는 ‘콘텐츠 말하기’에서 중국어(대만)를 추가해 주세요.',
  title: '읽어 주기',
  speed: '속도',
  slower: '더 느리게',
  faster: '더 빠르게',
  voice: '음성',
  numberedVoice: '음성 %{number}',
  missingVoice: '음성 없음',
  taiwanMandarin: '대만 중국어',
  otherMandarin: '다른 지역 중국어: 일부 발음이 달라요',
  enhanced: '고음질',
  needsNetwork: '인터넷 필요',
  preview: '미리 듣기',
};
