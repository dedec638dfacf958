import type { Leaderboard } from '@/api/generated/types.gen';

const DAY_MS = 86_400_000;

/** Drops the dates before UTC's yesterday, for which the server takes no score. */
export function filterScorableDates(isoDates: readonly string[], now: number): string[] {
  const earliestDate = new Date(now - DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
  return isoDates.filter((date) => date >= earliestDate);
}

/** Undefined for the leader, and below the listed entries, where the next count is not known. */
export function countIdiomsToNextRank({ entries, me }: Leaderboard): number | undefined {
  const ownIndex = entries.findIndex((entry) => entry.learnedCount === me.learnedCount);
  const nextEntry = entries[ownIndex - 1];
  return nextEntry && nextEntry.learnedCount - me.learnedCount;
}
