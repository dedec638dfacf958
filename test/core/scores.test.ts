import { filterScorableDates } from '@/core/scores';

it('keeps the dates from UTC’s yesterday on', () => {
  const dates = ['2027-01-07', '2027-01-08', '2027-01-09'];

  expect(filterScorableDates(dates, Date.UTC(2027, 0, 9, 23, 59))).toEqual(dates.slice(1));
});
