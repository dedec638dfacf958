import type { about as source } from '../en/about';
import type { Translation } from '../messages';

export const about: Translation<typeof source> = {
  title: '關於鵲報',
  version: '版本 %{version}',
  ai: {
    title: '哪些內容由 AI 產生',
    message:
      '標題、摘要、成語配對、褒貶兩種說法、翻譯和大部分例句由 AI 產生，可能有誤，歡迎從卡片或成語頁回報。讀音出自教育部辭典；除非成語頁另有標示，中文釋義也出自教育部辭典。',
  },
  data: {
    title: '伺服器保存哪些資料',
    guest: '以訪客身分使用時，紀錄只存在這支手機和它的備份裡，伺服器只會保存你送出的回報。',
    account:
      '登入後，還會保存 Google 或 Apple 帳號的識別碼、登入狀態、暱稱、收藏、筆記、錯題本和每天學的成語數，不會保存姓名或電子郵件。刪除帳號就會全部移除。',
  },
  dictionaries: '辭典',
  fonts: '字型與圖示',
};
