import type { OwnRank } from '@/api/generated/types.gen';
import type { Translate } from '@/i18n/translate';

/** What a screen reader says for one person on the leaderboard. */
export function describeEntry(
  { rank, displayName, learnedCount, isMe }: OwnRank & { isMe: boolean },
  translate: Translate,
): string {
  if (rank === null) return translate('leaderboard.unranked');
  return translate('leaderboard.entry', {
    rank,
    name: isMe ? translate('leaderboard.you') : displayName,
    idioms: translate('common.idiomCount', { count: learnedCount }),
  });
}
