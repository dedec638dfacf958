import type { account as source } from '../en/account';
import type { Translation } from '../messages';

export const account: Translation<typeof source> = {
  title: 'アカウント',
  providers: {
    google: 'Google',
    apple: 'Apple',
  },
  signedInWith: '%{provider}でログイン済み',
  status: {
    local: 'この端末に保存',
    expired: '同期を停止中',
    waiting: '同期待ち',
    syncing: '同期中',
    synced: '同期済み',
  },
  guest: {
    title: '機種変更しても成語はそのまま',
    message: 'ログインすると、同期やランキングを利用できます。',
    action: 'ログイン',
  },
  expired: {
    title: 'ログインの期限が切れました',
    message: 'メモはそのまま残っています。再ログインすると同期を再開します。',
    action: '再ログイン',
  },
  deleted: {
    title: 'アカウントは削除されました',
    message: 'この端末のデータを残すかどうか選んでください。',
    action: '削除を完了',
  },
  signIn: {
    syncBenefit: 'お気に入り・メモ・間違いノートをどの端末でも',
    leaderboardBenefit: 'ニックネームでランキングに参加',
    privacyBenefit: '氏名やメールアドレスは保存しません',
    platformHint: 'GoogleはiPhoneとAndroidの両方で、AppleはiPhoneでのみ使えます。',
    sameAccountHint:
      '前回と同じ%{provider}アカウントをお使いください。この端末のメモはそのアカウントのものです。',
    offline: 'オフラインです。接続してからログインしてください。',
    unsupported:
      'この端末はGoogleとAppleのログインに対応していません。記録は引き続き端末に保存されます。',
    inProgress: 'ログイン中…',
    failed: 'ログインできませんでした。',
    done: '「%{name}」としてログインしました',
  },
  signOut: {
    action: 'ログアウト',
    title: 'ログアウトしますか？',
    message:
      'お気に入り・メモ・学習記録はアカウントに残り、再ログインすると元に戻ります。それまではゲストとして新しく始めます。',
    unsent: '未同期の変更が%{count}件あります。再ログインするまでこの端末に保管されます。',
    failed: 'ログアウトできませんでした。',
    done: 'ログアウトしました',
  },
  nickname: {
    title: 'ニックネーム',
    edit: 'ニックネームを変更',
    hint: 'ランキングでほかの学習者に表示されます。本名は避けてください。',
    save: '保存',
    blank: 'ニックネームを入力してください。',
    tooLong: '%{limit}文字以内で入力してください。',
    refused: '使用できない文字が含まれています。',
    failed: 'ニックネームを保存できませんでした。',
    done: 'ニックネームを保存しました',
  },
  deletion: {
    action: 'アカウントを削除',
    title: 'アカウントを削除しますか？',
    message:
      'サーバー上のお気に入り・メモ・間違いノート・ランキングの記録がすべて削除されます。姉妹アプリも同じアカウントを使っています。元には戻せません。',
    question: 'この端末のデータはどうしますか？',
    keep: {
      title: '残す',
      message: 'ゲストとして使い続けます。データは次にログインするアカウントに引き継がれます。',
    },
    erase: {
      title: '一緒に削除する',
      message: 'お気に入り・メモ・学習記録を消して、最初から始めます。',
    },
    confirm: '完全に削除',
    failed: 'アカウントが削除されたか確認できませんでした。',
  },
  sync: {
    refused: '%{count}件の変更を同期できませんでした。この端末には残っています。',
    scoreRefused: 'ランキングに反映できない日がありました。学習記録には影響ありません。',
    notesKept: '%{count}件のメモが別の編集で置き換わりました。元のメモは「%{tab}」で確認できます。',
    reviewNote: '復元できるメモがあります',
  },
};
