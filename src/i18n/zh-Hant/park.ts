import type { park as source } from '../en/park';
import type { Translation } from '../messages';

export const park: Translation<typeof source> = {
  hint: '點點園裡的朋友，學一句成語',
  sceneLabel: '中式庭園，有涼亭、月洞門，荷花池上還有一座拱橋',
  nextIdiom: '換一句',
  openDetail: '看詳解',
  announcement: '%{name}說：%{idiom}',
  failure: {
    title: '目前無法顯示公園',
    message: '朋友們都還在，點下方的頭像就能學成語。',
  },
  characters: {
    tabbyCat: {
      name: '橘貓小橘',
      greeting: '喵～這裡最適合打盹了。',
    },
    tuxedoCat: {
      name: '黑貓芝麻',
      greeting: '噓，我正在數錦鯉。',
    },
    brownDog: {
      name: '小狗來福',
      greeting: '汪！有事包在我身上。',
    },
    whiteDog: {
      name: '小狗麻糬',
      greeting: '你來啦！一起玩吧！',
    },
    confucius: {
      name: '孔子',
      greeting: '有朋自遠方來，不亦樂乎？',
    },
    zhugeLiang: {
      name: '諸葛亮',
      greeting: '我早就算到你會來。',
    },
  },
};
