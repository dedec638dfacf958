import type { quiz as source } from '../en/quiz';
import type { Translation } from '../messages';

export const quiz: Translation<typeof source> = {
  title: '新聞測驗',
  description: '用今天的新聞考你五題。',
  ready: '可以開始',
  bestScore: '今日最佳 · %{count} / %{total}',
  later: {
    title: '晚點再來',
    message: '今天的新聞滿三則就能開始測驗，藍鵲正在努力蒐集。',
    action: '先玩成語填字',
  },
  progress: '第 %{count} 題，共 %{total} 題',
  instruction: {
    story: '哪個成語適合填入這則新聞？',
    example: '哪個成語適合填入這個句子？',
    meaning: '哪個成語是這個意思？',
    idiom: '這個成語是什麼意思？',
  },
  correctOption: '正確答案',
  chosenOption: '你的答案',
  feedback: {
    correct: '答對了！',
    incorrect: '差一點！正確答案是',
    added: '已加入錯題本',
  },
  continue: '繼續',
  seeResults: '看成績',
  results: {
    score: '%{total} 題答對 %{count} 題',
    perfect: '全部答對，太厲害了！',
    good: '表現不錯！',
    keepGoing: '答錯的題目，複習一下就會了。',
    again: '再玩一輪',
  },
};
