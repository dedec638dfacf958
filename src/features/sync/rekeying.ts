import { mergeGuestFavorite, mergeWrongItem } from '@/core/merge';
import { addLearnEvents, type LearnDay } from '@/core/progress';
import { filterScorableDates } from '@/core/scores';
import type { Collection } from '@/storage/collection';
import { crosswordBoards } from '@/storage/crosswordBoards';
import { discardedNotes } from '@/storage/discardedNotes';
import { favorites } from '@/storage/favorites';
import { learnDays } from '@/storage/learnDays';
import { noteDrafts } from '@/storage/noteDrafts';
import type { CollectionName } from '@/storage/ownerSwitch';
import { quizAttempts } from '@/storage/quizAttempts';
import { reports } from '@/storage/reports';
import { enqueueWrites, queuedWrites } from '@/storage/writeQueue';
import { wrongItems } from '@/storage/wrongItems';

import { keepDiscardedNotes, storeFavorites, storeWrongItems } from './mergedRecords';

/**
 * Takes the current owner's records from memory. The returned function merges them into those of
 * the owner at that time, and queues what changed. Call both in the tick of the owner switch.
 */
export function captureOwnerRecords(): () => void {
  const mergers: Record<Exclude<CollectionName, 'syncStates'>, () => void> = {
    crosswordBoards: captureCollection(crosswordBoards),
    discardedNotes: captureCollection(discardedNotes),
    quizAttempts: captureCollection(quizAttempts),
    reports: captureCollection(reports),
    queuedWrites: captureCollection(queuedWrites, (writes) =>
      queuedWrites.putRecords(writes.filter((write) => write.kind === 'report')),
    ),
    favorites: captureCollection(favorites, (records) =>
      enqueueWrites('favorite', storeFavorites(records, mergeGuestFavorite)),
    ),
    wrongItems: captureCollection(wrongItems, (records) =>
      enqueueWrites('wrongItem', storeWrongItems(records, mergeWrongItem)),
    ),
    learnDays: captureCollection(learnDays, storeLearnDays),
    noteDrafts: captureCollection(noteDrafts, (drafts) => {
      const replacedDrafts = drafts.flatMap(({ idiomId }) => noteDrafts.getRecord(idiomId) ?? []);
      keepDiscardedNotes(
        replacedDrafts.map(({ idiomId, text }) => ({ idiomId, note: text, updatedAt: Date.now() })),
      );
      void noteDrafts.putRecords(drafts);
    }),
  };
  return () => Object.values(mergers).forEach((mergeRecords) => mergeRecords());
}

function captureCollection<Item>(
  collection: Collection<Item>,
  storeRecords: (records: Item[]) => unknown = collection.putRecords,
): () => void {
  const records = collection.listRecords();
  return () => void storeRecords(records);
}

function storeLearnDays(days: readonly LearnDay[]): void {
  const mergedDays = days.map((day) =>
    addLearnEvents(day, learnDays.getRecord(day.date)?.events ?? []),
  );
  void learnDays.putRecords(mergedDays);
  const dates = days.map((day) => day.date);
  enqueueWrites('score', filterScorableDates(dates, Date.now()));
}
