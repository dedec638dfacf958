import type { speech as source } from '../en/speech';
import type { Translation } from '../messages';

export const speech: Translation<typeof source> = {
  playIdiom: '朗讀「%{idiom}」',
  stop: '停止朗讀',
  failed: '語音沒有回應，請再試一次。',
  noVoice: '這支手機沒有這個語言的語音，請到系統設定的「文字轉語音」或「語音內容」新增。',
};
