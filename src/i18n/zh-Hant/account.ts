import type { account as source } from '../en/account';
import type { Translation } from '../messages';

export const account: Translation<typeof source> = {
  title: '帳號',
  providers: {
    google: 'Google',
    apple: 'Apple',
  },
  signedInWith: '已使用 %{provider} 登入',
  status: {
    local: '儲存在這支手機',
    expired: '同步已暫停',
    waiting: '等待同步',
    syncing: '同步中',
    synced: '已同步',
  },
  guest: {
    title: '換了手機，成語也帶著走',
    message: '登入就能同步資料，還能參加排行榜。',
    action: '登入',
  },
  expired: {
    title: '登入已過期',
    message: '筆記都還在，重新登入就能繼續同步。',
    action: '重新登入',
  },
  deleted: {
    title: '帳號已刪除',
    message: '請選擇要不要保留這支手機上的資料。',
    action: '完成刪除',
  },
  signIn: {
    syncBenefit: '收藏、筆記和錯題本，每支手機都同步',
    leaderboardBenefit: '用暱稱參加排行榜',
    privacyBenefit: '我們不會儲存你的姓名和電子郵件',
    platformHint: 'Google 在 iPhone 和 Android 上都能登入；Apple 僅限 iPhone。',
    sameAccountHint: '請使用原本的 %{provider} 帳號登入，這支手機上的筆記屬於那個帳號。',
    offline: '目前沒有網路，連線後才能登入。',
    unsupported: '這支手機不支援 Google 或 Apple 登入，你的資料仍會儲存在手機裡。',
    inProgress: '登入中…',
    failed: '無法登入。',
    done: '已登入，暱稱是「%{name}」',
  },
  signOut: {
    action: '登出',
    title: '要登出嗎？',
    message:
      '收藏、筆記和學習進度會留在你的帳號裡，再次登入就會回來。登出後，你會以訪客身分從頭開始。',
    unsent: '還有 %{count} 項變更尚未同步，會先留在這支手機，等你再次登入。',
    failed: '無法登出。',
    done: '已登出',
  },
  nickname: {
    title: '暱稱',
    edit: '修改暱稱',
    hint: '其他人會在排行榜上看到這個暱稱，請不要使用真實姓名。',
    save: '儲存',
    blank: '請輸入暱稱。',
    tooLong: '最多 %{limit} 個字。',
    refused: '暱稱裡有無法使用的字元。',
    failed: '無法儲存暱稱。',
    done: '暱稱已儲存',
  },
  deletion: {
    action: '刪除帳號',
    title: '要刪除帳號嗎？',
    message:
      '伺服器上的收藏、筆記、錯題本和排行榜成績都會刪除。姊妹 App 用的也是同一個帳號。刪除後無法復原。',
    question: '這支手機上的資料要怎麼處理？',
    keep: {
      title: '保留',
      message: '以訪客身分繼續使用，資料會併入下一個在這支手機登入的帳號。',
    },
    erase: {
      title: '一併刪除',
      message: '清除收藏、筆記和學習進度，從頭開始。',
    },
    confirm: '永久刪除',
    failed: '無法確認帳號是否已刪除。',
  },
  sync: {
    refused: '有 %{count} 項變更無法同步，仍保留在這支手機。',
    scoreRefused: '有一天的成績無法計入排行榜，你的學習進度不受影響。',
    notesKept: '有 %{count} 則筆記被其他修改取代，已為你保留，可到「%{tab}」查看。',
    reviewNote: '有被取代的筆記可以還原',
  },
};
