import { countIdiomsToNextRank, filterScorableDates } from '@/core/scores';

it('keeps the dates from UTC’s yesterday on', () => {
  const dates = ['2027-01-07', '2027-01-08', '2027-01-09'];

  expect(filterScorableDates(dates, Date.UTC(2027, 0, 9, 23, 59))).toEqual(dates.slice(1));
});

it.each([
  ['the leader', 30, undefined],
  ['a user in a tie', 25, 5],
  ['a user below the listed entries', 3, undefined],
])('counts the idioms to the next rank for %s', (_name, ownCount, expected) => {
  const buildEntry = (learnedCount) => ({ rank: 1, displayName: '', learnedCount, isMe: false });
  const entries = [30, 25, 25, 10].map(buildEntry);

  const count = countIdiomsToNextRank({ entries, me: buildEntry(ownCount), participantCount: 90 });

  expect(count).toBe(expected);
});
