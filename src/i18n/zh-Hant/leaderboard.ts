import type { leaderboard as source } from '../en/leaderboard';
import type { Translation } from '../messages';

export const leaderboard: Translation<typeof source> = {};
