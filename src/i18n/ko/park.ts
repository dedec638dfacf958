import type { park as source } from '../en/park';
import type { Translation } from '../messages';

export const park: Translation<typeof source> = {
  hint: '친구를 눌러 성어를 만나 보세요',
  sceneLabel: '정자와 둥근 문, 연못 위 아치형 다리가 있는 중국식 정원',
  nextIdiom: '다른 성어',
  openDetail: '자세히 보기',
  announcement: '%{name}의 한마디: %{idiom}',
  failure: {
    title: '공원을 표시할 수 없어요',
    message: '친구들은 그대로 있어요. 아래 얼굴을 눌러 보세요.',
  },
  characters: {
    tabbyCat: {
      name: '고양이 귤이',
      greeting: '야옹! 낮잠 자기 딱 좋아.',
    },
    tuxedoCat: {
      name: '고양이 참깨',
      greeting: '쉿, 잉어를 세는 중이야.',
    },
    brownDog: {
      name: '강아지 복실이',
      greeting: '멍! 나만 믿어.',
    },
    whiteDog: {
      name: '강아지 찹쌀이',
      greeting: '왔구나! 같이 놀자!',
    },
    confucius: {
      name: '공자',
      greeting: '멀리서 벗이 오니 즐겁구나.',
    },
    zhugeLiang: {
      name: '제갈량',
      greeting: '그대가 올 줄 알고 있었소.',
    },
  },
};
