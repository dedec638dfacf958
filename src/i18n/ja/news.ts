import type { news as source } from '../en/news';
import type { Translation } from '../messages';

export const news: Translation<typeof source> = {
  categories: {
    all: 'すべて',
    world: '国際',
    society: '社会',
    tech: 'テック',
    culture: '文化',
    sports: 'スポーツ',
  },
  showList: 'リストで表示',
  showCards: 'カードで表示',
  search: '成語を検索',
  yesterday: '昨日',
  card: {
    more: 'その他の操作',
    share: '共有',
    flipToNegative: '否定的な言い方を見る',
    flipToPositive: '肯定的な言い方を見る',
    openSource: '%{source}で元記事を読む',
    playSummary: '要約を読み上げる',
    playRewrite: '文を読み上げる',
    playTranslation: '訳を読み上げる',
    aiMark: '要約と成語の選定はAIによるものです',
    corrected: '訂正済み',
  },
  negativeInfo: {
    label: '否定的な成語について',
    title: '人ではなく、出来事について',
    message:
      'カラスはニュースのリスクや課題を指摘します。否定的な成語は出来事を表すもので、特定の個人に向けたものではありません。論評ではなく、ことばの学習のための表現です。',
  },
  offlineBanner: 'オフライン · 保存済みのニュースを表示中',
  staleBanner: '更新できません · 保存済みのニュースを表示中',
  unavailable: {
    title: 'まだニュースを届けられません',
    offline: 'オフラインです。一度接続すれば、直近3日分のニュースが端末に保存されます。',
    visitPark: 'その間に公園を散歩する',
  },
  empty: {
    title: 'まだニュースがありません',
    message: 'カササギが今日のニュースを集めています。',
    categoryMessage: 'この3日間、このカテゴリのニュースはありません。',
    showAll: 'すべてのニュースを見る',
  },
  missingStory: {
    title: 'このニュースは表示できません',
    message: 'ニュースの掲載は3日間です。今日のニュースをご覧ください。',
  },
  welcome: {
    message: 'カードをタップして裏返すと、別の見方が読めます。成語をタップして学びましょう。',
    studentMessage: 'カードには肯定的な言い方だけを表示します。成語をタップして学びましょう。',
    title: 'ようこそ！',
  },
};
