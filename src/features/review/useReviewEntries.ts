import { useMemo } from 'react';

import { listReviewEntries, type ReviewEntry } from '@/core/quiz/review';
import type { PracticeIdioms } from '@/features/practice/usePracticeIdioms';
import { wrongItems } from '@/storage/wrongItems';

/** The visible items to review, or null when there are items and only the catalog can name them. */
export function useReviewEntries({ idioms, catalogStatus }: PracticeIdioms): ReviewEntry[] | null {
  const items = wrongItems.useRecords();
  return useMemo(() => {
    const entries = listReviewEntries(items.values(), idioms);
    if (catalogStatus === 'ready' || [...items.values()].every(({ cleared }) => cleared))
      return entries;
    return catalogStatus === 'missing' && entries.length > 0 ? entries : null;
  }, [items, idioms, catalogStatus]);
}
