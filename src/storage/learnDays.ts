import { z } from 'zod';

import { formatIsoDate } from '@/core/dates';
import { addLearnEvents, LEARN_SOURCES, type LearnDay, type LearnEvent } from '@/core/progress';

import { createCollection } from './collection';
import { enqueueWrites } from './writeQueue';

// One row a day, so recording an event rewrites only today's events.
export const learnDays = createCollection<LearnDay>({
  name: 'learnDays',
  schema: z.object({
    date: z.iso.date(),
    events: z.array(z.object({ idiomId: z.string(), source: z.enum(LEARN_SOURCES) })),
  }),
  getKey: (day) => day.date,
});

const listeners = new Set<(learnedCount: number) => void>();

/** Calls `listener` with today's count after each new event; returns the unsubscriber. */
export function subscribeToLearnEvents(listener: (learnedCount: number) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function recordLearnEvent(event: LearnEvent): void {
  const date = formatIsoDate(Date.now());
  const day = learnDays.getRecord(date) ?? { date, events: [] };
  const nextDay = addLearnEvents(day, [event]);
  if (nextDay === day) return;
  enqueueWrites('score', [date]);
  void learnDays.putRecords([nextDay]);
  listeners.forEach((listener) => listener(nextDay.events.length));
}
