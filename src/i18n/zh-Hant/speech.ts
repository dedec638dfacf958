import type { speech as source } from '../en/speech';
import type { Translation } from '../messages';

export const speech: Translation<typeof source> = {
  playIdiom: '朗讀「%{idiom}」',
  stop: '停止朗讀',
  failed: '目前無法朗讀，請再試一次。',
  noVoice: '這支手機沒有這個語言的語音，請到系統設定的「文字轉語音」或「語音內容」新增。',
  noMandarinVoice:
    '這支手機沒有華語語音，請到系統設定的「文字轉語音」或「語音內容」新增「中文（台灣）」。',
  title: '朗讀',
  speed: '語速',
  slower: '慢一點',
  faster: '快一點',
  voice: '語音',
  numberedVoice: '語音 %{number}',
  missingVoice: '沒有語音',
  taiwanMandarin: '臺灣華語',
  otherMandarin: '其他地區華語，部分讀音不同',
  enhanced: '高音質',
  needsNetwork: '需要網路',
  preview: '試聽',
};
