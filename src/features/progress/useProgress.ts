import { useMemo } from 'react';

import { getDayStreak, getLearnedCount } from '@/core/progress';
import { learnDays } from '@/storage/learnDays';
import { useToday } from '@/ui/clock';

export function useTodayCount(): number {
  const today = useToday();
  return learnDays.useRecords((history) => getLearnedCount(history, today));
}

export function useDayStreak(): number {
  const today = useToday();
  const history = learnDays.useRecords();
  return useMemo(() => getDayStreak(history, today), [history, today]);
}
