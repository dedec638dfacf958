import type { common as source } from '../en/common';
import type { Translation } from '../messages';

export const common: Translation<typeof source> = {
  appName: '鵲報',
  tagline: '一則新聞，兩種說法',
  back: '返回',
  close: '關閉',
  cancel: '取消',
  clear: '清除',
  done: '完成',
  gotIt: '知道了',
  retry: '再試一次',
  undo: '復原',
  loading: '載入中',
  on: '開啟',
  off: '關閉',
  idiomCount: '%{count} 個成語',
  tabs: {
    news: '新聞',
    practice: '練習',
    park: '公園',
    favorites: '收藏',
    me: '我的',
  },
  polarity: {
    positive: '褒義',
    negative: '貶義',
    neutral: '中性',
  },
  errors: {
    unreachable: '連不上伺服器，請檢查網路連線。',
    server: '伺服器暫時出了問題，請稍後再試。',
    unexpectedResponse: '這個網路的回應不正常，可能要先登入 Wi-Fi。',
    rateLimited: '操作太頻繁了，請稍等一下。',
    notFound: '這項內容已經不存在了。',
    refused: '伺服器無法接受這項要求。',
    linkFailed: '無法開啟連結。',
  },
  storage: {
    readFailed: '有一部分資料無法讀取，已為你保留；其他資料不受影響。',
    writeFailed: '最新的變更還沒儲存，請先清出一些手機空間。',
  },
  notFound: {
    title: '這一頁飛走了',
    message: '連結可能已經失效，或是打錯了。',
    action: '看今天的新聞',
  },
  crash: {
    title: '出了一點問題',
    message: '這個畫面暫時無法顯示，你的收藏和筆記都還在。',
  },
};
