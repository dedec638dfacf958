import type { about as source } from '../en/about';
import type { Translation } from '../messages';

export const about: Translation<typeof source> = {
  title: 'Quebaoについて',
  version: 'バージョン %{version}',
  ai: {
    title: 'AIが作成する内容',
    message:
      '見出し、要約、成語の選定、2通りの言い方、翻訳、ほとんどの例文はAIが作成しており、誤りを含むことがあります。カードや成語のページから報告できます。読みは台湾教育部の辞典に基づき、特に表示がなければ中国語の語釈も同辞典によります。',
  },
  data: {
    title: 'サーバーに保存される情報',
    guest:
      'ゲストの記録はこの端末とそのバックアップにだけ保存されます。サーバーに残るのは、送信した報告だけです。',
    account:
      'ログインすると、GoogleまたはAppleアカウントの識別子、ログイン状態、ニックネーム、お気に入り、メモ、間違いノート、毎日の学習数も保存されます。氏名やメールアドレスは保存しません。アカウントを削除すると、すべて消去されます。',
  },
  dictionaries: '辞典',
  fonts: 'フォントとアイコン',
};
