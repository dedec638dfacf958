import type { news as source } from '../en/news';
import type { Translation } from '../messages';

export const news: Translation<typeof source> = {
  categories: {
    all: '全部',
    world: '國際',
    society: '社會',
    tech: '科技',
    culture: '文化',
    sports: '體育',
  },
  showList: '改用列表顯示',
  showCards: '改用卡片顯示',
  search: '查成語',
  yesterday: '昨天',
  card: {
    more: '更多動作',
    share: '分享',
    flipToNegative: '翻到貶義的說法',
    flipToPositive: '翻到褒義的說法',
    openSource: '到%{source}閱讀原文',
    playSummary: '朗讀摘要',
    playRewrite: '朗讀句子',
    playTranslation: '朗讀翻譯',
    aiMark: '摘要與配對由 AI 產生',
    corrected: '已更正',
  },
  negativeInfo: {
    label: '關於貶義成語',
    title: '對事，不對人',
    message:
      '烏鴉負責點出新聞裡的風險與不足。貶義成語只用來形容事件，絕不針對任何個人；這是語文練習，不是評論。',
  },
  offlineBanner: '離線中 · 顯示已儲存的新聞',
  staleBanner: '無法更新 · 顯示已儲存的新聞',
  unavailable: {
    title: '暫時收不到新聞',
    offline: '目前沒有網路。只要連線一次，最近三天的新聞就會留在手機裡。',
    visitPark: '先去公園逛逛',
  },
  empty: {
    title: '還沒有新聞',
    message: '藍鵲正在外頭蒐集今天的消息。',
    categoryMessage: '這個分類最近三天沒有新聞。',
    showAll: '看全部新聞',
  },
  missingStory: {
    title: '這則新聞已經下架',
    message: '新聞只保留三天，去看看今天的新消息吧。',
  },
  welcome: {
    message: '點一下卡片，翻面看另一種說法；點成語，就能深入學習。',
    studentMessage: '卡片只顯示褒義的說法；點成語，就能深入學習。',
    title: '歡迎來到鵲報！',
  },
};
