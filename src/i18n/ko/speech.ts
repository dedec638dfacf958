import type { speech as source } from '../en/speech';
import type { Translation } from '../messages';

export const speech: Translation<typeof source> = {
  playIdiom: '%{idiom} 듣기',
  stop: '읽기 멈추기',
  failed: '음성이 응답하지 않아요. 다시 시도해 주세요.',
  noVoice:
    '이 언어의 음성이 없어요. 시스템 설정의 텍스트 음성 변환 또는 콘텐츠 말하기에서 추가해 주세요.',
};
