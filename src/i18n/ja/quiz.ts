import type { quiz as source } from '../en/quiz';
import type { Translation } from '../messages';

export const quiz: Translation<typeof source> = {
  title: 'ニュースクイズ',
  description: '今日のニュースから5問。',
  ready: '挑戦できます',
  bestScore: '今日のベスト · %{count} / %{total}',
  later: {
    title: 'もう少しお待ちください',
    message: '今日のニュースが3本そろうとクイズが始まります。カササギが集めているところです。',
    action: 'クロスワードで遊ぶ',
  },
  progress: '全%{total}問中%{count}問目',
  instruction: {
    story: 'ニュースの空欄に入る成語は？',
    example: '文の空欄に入る成語は？',
    meaning: 'この意味の成語は？',
    idiom: 'この成語の意味は？',
  },
  correctOption: '正解',
  chosenOption: 'あなたの答え',
  feedback: {
    correct: '正解です！',
    incorrect: 'おしい！正解は',
    added: '間違いノートに追加しました',
  },
  continue: '次へ',
  seeResults: '結果を見る',
  results: {
    score: '%{total}問中%{count}問正解',
    perfect: '全問正解です！',
    good: 'よくできました！',
    keepGoing: '間違えた成語は、復習すれば身につきます。',
    again: 'もう一度挑戦',
  },
};
