import type { report as source } from '../en/report';
import type { Translation } from '../messages';

export const report: Translation<typeof source> = {
  title: '문제 신고',
  reasonLabel: '어떤 문제인가요?',
  reasons: {
    wrong_idiom: '맞지 않는 성어',
    wrong_reading: '발음 오류',
    factual_error: '사실 오류',
    offensive: '불쾌한 내용',
    other: '기타',
  },
  textLabel: '자세한 내용 (선택)',
  textPlaceholder: '어떻게 고치면 좋을까요?',
  send: '보내기',
  problems: {
    missingReason: '먼저 사유를 선택해 주세요.',
    textTooLong: '%{limit}자 이내로 줄여 주세요.',
  },
  thanks: '알려 주셔서 고마워요! 곧 확인할게요.',
  thanksOffline: '고마워요! 인터넷에 연결되면 신고를 보낼게요.',
  refused: '신고를 보내지 못했어요. %{explanation}',
};
