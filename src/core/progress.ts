import { shiftIsoDate } from './dates';

export const DAILY_GOAL = 10;
export const LEARN_SOURCES = ['card', 'detail', 'quiz', 'crossword', 'park'] as const;

/** `card` and `park` mean that Idiom Detail was opened from there. */
export type LearnSource = (typeof LEARN_SOURCES)[number];

export interface LearnEvent {
  idiomId: string;
  source: LearnSource;
}

/** The events of one calendar date, at most one for each idiom. */
export interface LearnDay {
  date: string;
  events: LearnEvent[];
}

export type LearnHistory = ReadonlyMap<string, LearnDay>;

export function addLearnEvents(day: LearnDay, events: readonly LearnEvent[]): LearnDay {
  const learnedIds = new Set(day.events.map((event) => event.idiomId));
  const newEvents = events.filter((event) => !learnedIds.has(event.idiomId));
  return newEvents.length > 0 ? { ...day, events: [...day.events, ...newEvents] } : day;
}

export function getLearnedCount(history: LearnHistory, date: string): number {
  return history.get(date)?.events.length ?? 0;
}

export function collectLearnedIdiomIds(history: LearnHistory): Set<string> {
  const idiomIds = new Set<string>();
  history.forEach((day) => day.events.forEach((event) => idiomIds.add(event.idiomId)));
  return idiomIds;
}

/** Counts consecutive days with an event. Until `today` ends, it does not break the streak. */
export function getDayStreak(history: LearnHistory, today: string): number {
  const lastDate = history.has(today) ? today : shiftIsoDate(today, -1);
  let dayCount = 0;
  while (history.has(shiftIsoDate(lastDate, -dayCount))) dayCount += 1;
  return dayCount;
}

export function listRecentCounts(
  history: LearnHistory,
  today: string,
  dayCount: number,
): { date: string; learnedCount: number }[] {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = shiftIsoDate(today, index + 1 - dayCount);
    return { date, learnedCount: getLearnedCount(history, date) };
  });
}
