import type { idiom as source } from '../en/idiom';
import type { Translation } from '../messages';

export const idiom: Translation<typeof source> = {
  title: '成語',
  addFavorite: 'お気に入りに追加',
  removeFavorite: 'お気に入りから削除',
  report: '問題を報告',
  reading: {
    sandhi: '実際の発音（変調）',
    second: '別の読み',
  },
  meaning: {
    title: '意味',
    usage: '用法',
    play: '中国語の意味を読み上げる',
    playExplanation: '解説を読み上げる',
    mainEntry: '基本形',
  },
  definition: '詳しい語釈',
  commonError: '間違えやすい点',
  examples: {
    title: '例文',
    play: '例文%{number}を読み上げる',
    playTranslation: '訳%{number}を読み上げる',
  },
  origin: {
    title: '由来',
    expand: '全文を読む',
    collapse: '閉じる',
  },
  synonyms: '似た意味の成語',
  antonyms: '反対の意味の成語',
  stories: 'ニュースでの使われ方',
  note: {
    title: 'メモ',
    placeholder: '覚え方や自分の例文を書いてみましょう',
    saving: '保存中…',
    saved: '保存済み',
    unsaved: '未保存',
    draft: '下書き',
    tooLong:
      'メモが%{limit}文字を超えています。全文は下書きとしてここに残り、短くするとお気に入りに保存されます。',
  },
  discardedNote: {
    title: 'このメモの別のバージョン',
    message: '同期の際に新しい編集で置き換えられました。復元すると、今のメモの後ろに追加されます。',
    restore: '復元',
    restored: '下のメモに追加しました',
    delete: '削除',
    deleted: '別のバージョンを削除しました',
  },
  source: {
    title: '出典',
    readingOnly: '読み：%{dictionary}',
    ownMeanings: '意味とその他の内容：QuebaoがAIで作成',
    modelParts: 'AIが作成：%{parts}',
    parts: {
      reading: '読み',
      meaning: '中国語の意味',
      explanation: '日本語の解説',
      polarity: '肯定・否定の分類',
      examples: '例文',
      origin: '由来',
    },
    authors: {
      dictionary: '台湾教育部',
      model: 'AI',
      moderator: 'Quebao編集部',
    },
    notice:
      '教育部の文章は原文のまま表示しています。AIと表示された部分は教育部のものではなく、誤りを含むことがあります。旗のボタンからお知らせください。',
  },
  credit: {
    readingsOnly: 'この辞典に基づくのは読みだけです。意味はQuebaoがAIで作成しました。',
    terms: '利用条件（%{license}）',
  },
  partial: {
    offline: 'オフライン · 再接続すると例文などの続きを読み込みます',
    failed: '例文などの続きを読み込めませんでした',
  },
  unavailable: {
    title: 'この成語はまだ読み込めません',
    offline: 'オフラインです。一度接続すれば、辞典がこの端末に保存されます。',
  },
  unknown: {
    title: '辞典にない成語です',
    action: '辞典を検索',
  },
  hidden: {
    title: '学生モードでは表示されません',
    message: '学生モードでは、肯定的な成語だけを表示します。',
  },
};
