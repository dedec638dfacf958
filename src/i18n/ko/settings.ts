import type { settings as source } from '../en/settings';
import type { Translation } from '../messages';

export const settings: Translation<typeof source> = {
  title: '설정',
  learning: '학습',
  studentMode: {
    title: '학생 모드',
    description: '민감한 뉴스를 숨기고 긍정적인 성어와 전 연령 대상 광고만 보여 드려요.',
  },
  appearance: '화면',
  themeModes: {
    system: '시스템',
    light: '라이트',
    dark: '다크',
  },
  themeColor: '테마 색상',
  themeColors: {
    blue: '쪽빛',
    green: '비취',
    purple: '자두',
    brown: '밤색',
  },
  language: '언어',
  reminder: {
    title: '매일 알림',
    time: '알림 시간',
    shortTime: '시간',
    denied: '꺼짐 – 시스템 설정에서 허용해 주세요',
    failed: '알림을 설정하지 못했어요.',
    notificationTitle: '까치가 소식을 물어 왔어요',
    notificationBody: '오늘의 뉴스로 오늘의 성어를 배워 보세요.',
  },
};
