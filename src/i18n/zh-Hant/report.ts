import type { report as source } from '../en/report';
import type { Translation } from '../messages';

export const report: Translation<typeof source> = {
  title: '回報問題',
  reasonLabel: '哪裡有問題？',
  reasons: {
    wrong_idiom: '成語不恰當',
    wrong_reading: '讀音有誤',
    factual_error: '與事實不符',
    offensive: '令人反感',
    other: '其他',
  },
  textLabel: '補充說明（選填）',
  textPlaceholder: '應該怎麼修正呢？',
  send: '送出',
  problems: {
    missingReason: '請先選擇原因。',
    textTooLong: '請縮短到 %{limit} 字以內。',
  },
  thanks: '謝謝你的回報！我們會盡快確認。',
  thanksOffline: '謝謝！恢復連線後就會送出你的回報。',
  refused: '回報無法送出。%{explanation}',
};
