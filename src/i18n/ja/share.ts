import type { share as source } from '../en/share';
import type { Translation } from '../messages';

export const share: Translation<typeof source> = {
  title: 'カードを共有',
  sides: '共有する面',
  bothSides: '両面',
  zoomIn: '拡大',
  zoomOut: 'カード全体を表示',
  imageOnly: '画像のみ',
  copyLink: 'リンクをコピー',
  linkCopied: 'リンクをコピーしました',
  copyFailed: 'リンクをコピーできませんでした。',
  failed: 'カードを共有できませんでした。',
  messageLabel: '画像と一緒に送るテキスト',
  messageIdiom: '%{tone}：%{idiom}（%{pinyin}）',
  source: '出典：%{source}',
  scanHint: 'スキャンして元記事へ',
  readingCredit: '読み：%{dictionaries}',
  readingAndMeaningCredit: '読みと意味：%{dictionaries}',
  menu: {
    title: 'このニュース',
    shareHint: 'カード画像と元記事のリンク',
    favorite: '成語をお気に入りに追加',
    favoriteIdiom: '「%{idiom}」をお気に入りに追加',
    reportHint: 'カードの誤りをお知らせください',
  },
};
