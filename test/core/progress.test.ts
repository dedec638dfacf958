import {
  addLearnEvents,
  collectLearnedIdiomIds,
  getDayStreak,
  listRecentCounts,
} from '@/core/progress';

const EVENT = { idiomId: '未雨綢繆', source: 'detail' } as const;

function buildHistory(...dates: string[]) {
  return new Map(dates.map((date) => [date, { date, events: [EVENT] }]));
}

it('counts an idiom once a day, whatever the source', () => {
  const day = addLearnEvents({ date: '2027-01-09', events: [EVENT] }, [
    { ...EVENT, source: 'quiz' },
  ]);

  expect(day.events).toEqual([EVENT]);
});

it('counts an idiom once in the total', () => {
  expect(collectLearnedIdiomIds(buildHistory('2027-01-08', '2027-01-09')).size).toBe(1);
});

it('keeps the streak until today has ended', () => {
  expect(getDayStreak(buildHistory('2026-12-31', '2027-01-01'), '2027-01-02')).toBe(2);
});

it('ends the streak at a day without events', () => {
  expect(getDayStreak(buildHistory('2027-01-07', '2027-01-09'), '2027-01-09')).toBe(1);
});

it('lists days without events as zero, oldest first', () => {
  expect(listRecentCounts(buildHistory('2027-01-08'), '2027-01-09', 2)).toEqual([
    { date: '2027-01-08', learnedCount: 1 },
    { date: '2027-01-09', learnedCount: 0 },
  ]);
});
