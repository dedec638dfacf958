import type { search as source } from '../en/search';
import type { Translation } from '../messages';

export const search: Translation<typeof source> = {
  title: '成語辞典',
  placeholder: '漢字・ピンイン・意味',
  hiddenCount: '学生モードで%{count}個の成語を非表示にしています。',
  tips: {
    title: '好きな方法で検索できます',
    message:
      '漢字、注音、ピンイン、意味で探せます。声調やスペースは省略でき、オフラインでも使えます。',
  },
  inTheNews: '今日のニュースの成語',
  noMatch: {
    title: '一致する成語がありません',
    message: '文字数を減らすか声調を省き、繁体字で入力してみてください。',
    action: '検索をクリア',
  },
  unavailable: {
    title: '辞典がまだありません',
    offline: '一度接続すれば、辞典全体が端末に保存されます。',
  },
};
