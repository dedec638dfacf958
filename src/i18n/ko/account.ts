import type { account as source } from '../en/account';
import type { Translation } from '../messages';

export const account: Translation<typeof source> = {
  title: '계정',
  providers: {
    google: 'Google',
    apple: 'Apple',
  },
  signedInWith: '%{provider} 계정으로 로그인됨',
  status: {
    local: '이 휴대폰에 저장됨',
    expired: '동기화 일시 중지됨',
    waiting: '동기화 대기 중',
    syncing: '동기화 중',
    synced: '동기화됨',
  },
  guest: {
    title: '휴대폰을 바꿔도 성어는 그대로',
    message: '로그인하면 기록을 동기화하고 순위표에 참여할 수 있어요.',
    action: '로그인',
  },
  expired: {
    title: '로그인이 만료됐어요',
    message: '메모는 그대로 있어요. 다시 로그인하면 동기화가 이어져요.',
    action: '다시 로그인',
  },
  deleted: {
    title: '계정이 삭제됐어요',
    message: '이 휴대폰의 데이터를 남길지 선택해 주세요.',
    action: '삭제 마무리',
  },
  signIn: {
    syncBenefit: '즐겨찾기, 메모, 오답 노트를 모든 휴대폰에서',
    leaderboardBenefit: '닉네임으로 순위표에 참여',
    privacyBenefit: '이름과 이메일은 저장하지 않아요',
    platformHint: 'Google은 iPhone과 Android 모두에서, Apple은 iPhone에서만 쓸 수 있어요.',
    sameAccountHint:
      '이전과 같은 %{provider} 계정으로 로그인해 주세요. 이 휴대폰의 메모는 그 계정에 속해 있어요.',
    offline: '오프라인 상태예요. 인터넷에 연결한 뒤 로그인해 주세요.',
    unsupported:
      '이 휴대폰은 Google과 Apple 로그인을 지원하지 않아요. 기록은 휴대폰에 계속 저장돼요.',
    inProgress: '로그인 중…',
    failed: '로그인하지 못했어요.',
    done: '%{name} 님으로 로그인했어요',
  },
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    message:
      '즐겨찾기, 메모, 학습 기록은 계정에 남아 있다가 다시 로그인하면 복원돼요. 그때까지는 게스트로 새로 시작해요.',
    unsent:
      '아직 동기화되지 않은 변경 사항이 %{count}개 있어요. 다시 로그인할 때까지 이 휴대폰에 보관돼요.',
    failed: '로그아웃하지 못했어요.',
    done: '로그아웃했어요',
  },
  nickname: {
    title: '닉네임',
    edit: '닉네임 변경',
    hint: '순위표에서 다른 학습자에게 보이니 실명은 쓰지 마세요.',
    save: '저장',
    blank: '닉네임을 입력해 주세요.',
    tooLong: '%{limit}자 이내로 입력해 주세요.',
    refused: '사용할 수 없는 문자가 있어요.',
    failed: '닉네임을 저장하지 못했어요.',
    done: '닉네임을 저장했어요',
  },
  deletion: {
    action: '계정 삭제',
    title: '계정을 삭제할까요?',
    message:
      '서버에 있는 즐겨찾기, 메모, 오답 노트, 순위표 기록이 모두 삭제돼요. 자매 앱도 같은 계정을 사용해요. 삭제하면 되돌릴 수 없어요.',
    question: '이 휴대폰의 데이터는 어떻게 할까요?',
    keep: {
      title: '남겨 두기',
      message: '게스트로 계속 사용해요. 데이터는 다음에 로그인하는 계정에 합쳐져요.',
    },
    erase: {
      title: '함께 삭제하기',
      message: '즐겨찾기, 메모, 학습 기록 없이 새로 시작해요.',
    },
    confirm: '영구 삭제',
    failed: '계정이 삭제됐는지 확인하지 못했어요.',
  },
  sync: {
    refused: '변경 사항 %{count}개를 동기화하지 못했어요. 이 휴대폰에는 남아 있어요.',
    scoreRefused: '하루치 기록이 순위표에 반영되지 않았어요. 학습 기록은 그대로예요.',
    notesKept:
      '메모 %{count}개가 다른 수정 내용으로 바뀌었어요. 이전 메모는 ‘%{tab}’에서 확인할 수 있어요.',
    reviewNote: '복원할 수 있는 메모가 있어요',
  },
};
