import type { report as source } from '../en/report';
import type { Translation } from '../messages';

export const report: Translation<typeof source> = {
  title: '問題を報告',
  reasonLabel: 'どのような問題ですか？',
  reasons: {
    wrong_idiom: '成語の誤り',
    wrong_reading: '読みの誤り',
    factual_error: '事実の誤り',
    offensive: '不快な内容',
    other: 'その他',
  },
  textLabel: '詳細（任意）',
  textPlaceholder: 'どう直せばよいですか？',
  send: '送信',
  problems: {
    missingReason: '理由を選んでください。',
    textTooLong: '%{limit}文字以内にしてください。',
  },
  thanks: 'ありがとうございます。内容を確認します。',
  thanksOffline: 'ありがとうございます。オンラインに戻ったら送信します。',
  refused: '報告を送信できませんでした。%{explanation}',
};
