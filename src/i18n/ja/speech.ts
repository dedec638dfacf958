import type { speech as source } from '../en/speech';
import type { Translation } from '../messages';

export const speech: Translation<typeof source> = {
  playIdiom: '「%{idiom}」を読み上げる',
  stop: '読み上げを停止',
  failed: '音声が応答しません。もう一度お試しください。',
  noVoice:
    'この言語の音声がありません。システム設定の「テキスト読み上げ」または「読み上げコンテンツ」から追加してください。',
};
