import type { share as source } from '../en/share';
import type { Translation } from '../messages';

export const share: Translation<typeof source> = {
  title: '카드 공유',
  sides: '공유할 면',
  bothSides: '양면',
  zoomIn: '확대',
  zoomOut: '카드 전체 보기',
  imageOnly: '이미지만',
  copyLink: '링크 복사',
  linkCopied: '링크를 복사했어요',
  copyFailed: '링크를 복사하지 못했어요.',
  failed: '카드를 공유하지 못했어요.',
  messageLabel: '이미지와 함께 보내는 글',
  messageIdiom: '%{tone}: %{idiom} (%{pinyin})',
  source: '출처: %{source}',
  scanHint: '스캔해서 원문 읽기',
  readingCredit: '발음: %{dictionaries}',
  readingAndMeaningCredit: '발음과 뜻: %{dictionaries}',
  menu: {
    title: '이 뉴스',
    shareHint: '카드 이미지와 원문 링크',
    favorite: '성어 즐겨찾기',
    favoriteIdiom: '%{idiom} 즐겨찾기',
    reportHint: '카드의 잘못된 점을 알려 주세요',
  },
};
