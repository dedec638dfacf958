import type { search as source } from '../en/search';
import type { Translation } from '../messages';

export const search: Translation<typeof source> = {
  title: '查成語',
  placeholder: '國字、注音、拼音或意思',
  hiddenCount: '學生模式隱藏了 %{count} 個成語。',
  tips: {
    title: '怎麼查都可以',
    message: '國字、注音、拼音或意思都行，聲調和空格可以省略，沒有網路也能查。',
  },
  inTheNews: '今天新聞裡的成語',
  noMatch: {
    title: '找不到符合的成語',
    message: '試試少打幾個字，或是省略聲調。',
    action: '清除搜尋',
  },
  unavailable: {
    title: '辭典還沒下載',
    offline: '只要連線一次，整本辭典就會留在手機裡。',
  },
};
