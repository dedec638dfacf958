import type { share as source } from '../en/share';
import type { Translation } from '../messages';

export const share: Translation<typeof source> = {
  title: '分享這張卡片',
  sides: '要分享的版本',
  bothSides: '兩面',
  zoomIn: '放大',
  zoomOut: '顯示整張卡片',
  imageOnly: '只傳圖片',
  copyLink: '複製連結',
  linkCopied: '已複製連結',
  copyFailed: '無法複製連結。',
  failed: '無法分享這張卡片。',
  messageLabel: '隨圖片附上的文字',
  messageIdiom: '%{tone}：%{idiom}',
  source: '來源：%{source}',
  scanHint: '掃描 QR 碼，閱讀原文',
  readingCredit: '讀音：%{dictionaries}',
  readingAndMeaningCredit: '讀音與釋義：%{dictionaries}',
  menu: {
    title: '這則新聞',
    shareHint: '卡片圖片，附上原文連結',
    favorite: '收藏成語',
    favoriteIdiom: '收藏「%{idiom}」',
    reportHint: '告訴我們這張卡片哪裡有誤',
  },
};
