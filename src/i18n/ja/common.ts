import type { common as source } from '../en/common';
import type { Translation } from '../messages';

export const common: Translation<typeof source> = {
  appName: 'Quebao',
  tagline: 'ひとつのニュース、ふたつの成語',
  back: '戻る',
  close: '閉じる',
  cancel: 'キャンセル',
  clear: 'クリア',
  done: '完了',
  gotIt: 'OK',
  retry: 'もう一度試す',
  undo: '元に戻す',
  loading: '読み込み中',
  on: 'オン',
  off: 'オフ',
  idiomCount: '成語%{count}個',
  tabs: {
    news: 'ニュース',
    practice: '練習',
    park: '公園',
    favorites: 'お気に入り',
    me: 'マイページ',
  },
  polarity: {
    positive: '肯定的',
    negative: '否定的',
    neutral: '中立',
  },
  errors: {
    unreachable: 'サーバーに接続できません。通信環境を確認してください。',
    server: 'サーバーで問題が発生しています。しばらくしてからお試しください。',
    unexpectedResponse:
      'ネットワークの応答が正しくありません。Wi-Fiへのログインが必要かもしれません。',
    rateLimited: 'リクエストが多すぎます。少しお待ちください。',
    notFound: 'このコンテンツは表示できなくなりました。',
    refused: 'サーバーがリクエストを受け付けませんでした。',
    linkFailed: 'リンクを開けませんでした。',
  },
  storage: {
    readFailed:
      '一部のデータを読み込めなかったため、そのまま保管しました。ほかのデータに影響はありません。',
    writeFailed: '最新の変更をまだ保存できていません。空き容量を増やしてください。',
  },
  notFound: {
    title: 'ページが飛んでいってしまいました',
    message: 'リンクが古いか、間違っているようです。',
    action: '今日のニュースへ',
  },
  crash: {
    title: '問題が発生しました',
    message: 'この画面を表示できませんでした。お気に入りとメモは残っています。',
  },
};
