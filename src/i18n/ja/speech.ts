import type { speech as source } from '../en/speech';
import type { Translation } from '../messages';

export const speech: Translation<typeof source> = {
  playIdiom: '「%{idiom}」を読み上げる',
  stop: '読み上げを停止',
  failed: '読み上げできませんでした。もう一度お試しください。',
  noVoice:
    'この言語の音声がありません。システム設定の「テキスト読み上げ」または「読み上げコンテンツ」から追加してください。',
  noMandarinVoice:
    '中国語の音声がありません。システム設定の「テキスト読み上げ」または「読み上げコンテンツ」から中国語（台湾）を追加してください。',
  title: '読み上げ',
  speed: '速さ',
  slower: '遅くする',
  faster: '速くする',
  voice: '音声',
  numberedVoice: '音声%{number}',
  missingVoice: '音声なし',
  taiwanMandarin: '台湾華語',
  otherMandarin: '他地域の中国語：一部の読みが異なります',
  enhanced: '高音質',
  needsNetwork: 'ネット接続が必要',
  preview: '試聴',
};
