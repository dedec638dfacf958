import type { park as source } from '../en/park';
import type { Translation } from '../messages';

export const park: Translation<typeof source> = {
  hint: '仲間をタップして成語を聞きましょう',
  sceneLabel: 'あずまやと円い門、ハス池に架かる橋のある中国庭園',
  nextIdiom: '別の成語',
  openDetail: '詳しく見る',
  announcement: '%{name}のひとこと：%{idiom}',
  failure: {
    title: '公園を表示できません',
    message: '仲間たちはここにいます。下の顔をタップしてください。',
  },
  characters: {
    tabbyCat: {
      name: '猫のミカン',
      greeting: 'にゃあ、お昼寝にぴったり。',
    },
    tuxedoCat: {
      name: '猫のゴマ',
      greeting: 'しーっ、コイを数えてるの。',
    },
    brownDog: {
      name: '犬のフク',
      greeting: 'ワン！ぼくにまかせて。',
    },
    whiteDog: {
      name: '子犬のモチ',
      greeting: '来てくれたの？遊ぼう！',
    },
    confucius: {
      name: '孔子',
      greeting: '遠方の友よ、よく来たのう。',
    },
    zhugeLiang: {
      name: '諸葛孔明',
      greeting: '来ると思っていましたよ。',
    },
  },
};
