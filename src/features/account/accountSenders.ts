import { submitScore } from '@/api/generated/sdk.gen';
import { getLearnedCount } from '@/core/progress';
import { pushRecords, reportRefusedRecords } from '@/features/sync/push';
import { translateMessage } from '@/i18n/translate';
import { learnDays } from '@/storage/learnDays';
import type { WriteSender } from '@/storage/writeQueueRunner';
import { showToast } from '@/ui/toast';

import { findOwnerSession, requireOwnerSession, sendAuthorizedRequest } from './authorizedRequest';

// The server takes 500, but that many full notes would not upload within the request timeout.
const PUSH_BATCH_SIZE = 100;

function hasOwnerSession(): boolean {
  return findOwnerSession() !== undefined;
}

async function sendScores(dates: readonly string[]): Promise<void> {
  const session = requireOwnerSession();
  for (const date of dates) {
    const body = { date, learnedCount: getLearnedCount(learnDays.useRecords.getState(), date) };
    await sendAuthorizedRequest(
      session,
      (auth) => submitScore({ auth, body }),
      () => undefined,
    );
  }
}

const pushOptions = {
  batchSize: PUSH_BATCH_SIZE,
  canSend: hasOwnerSession,
  reportRefusal: (recordKeys: string[]): void => reportRefusedRecords(recordKeys.length),
};

export const accountSenders: WriteSender[] = [
  { ...pushOptions, kind: 'favorite', sendRecords: (keys) => pushRecords({ favoriteKeys: keys }) },
  {
    ...pushOptions,
    kind: 'wrongItem',
    sendRecords: (keys) => pushRecords({ wrongItemKeys: keys }),
  },
  {
    kind: 'score',
    batchSize: 1,
    canSend: hasOwnerSession,
    sendRecords: sendScores,
    reportRefusal: () =>
      showToast({ kind: 'warning', message: translateMessage('account.sync.scoreRefused') }),
  },
];
