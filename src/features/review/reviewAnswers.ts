import { listUnclearedItems } from '@/core/wrongItems';
import { recordLearnEvent } from '@/storage/learnDays';
import { recordCorrectReview, recordMiss, wrongItems } from '@/storage/wrongItems';

/** One answer counts for the idiom's items of both kinds. */
export function recordReviewAnswer(idiomId: string, isCorrect: boolean): void {
  const items = listUnclearedItems(wrongItems.useRecords.getState(), idiomId);
  if (isCorrect) {
    items.forEach(recordCorrectReview);
    recordLearnEvent({ idiomId, source: 'quiz' });
  } else if (items.length > 0) {
    items.forEach(recordMiss);
  } else {
    // Another device cleared the idiom during this review.
    recordMiss({ kind: 'quiz', refId: idiomId });
  }
}
