import { getNextStamp } from '@/core/dates';

const PREVIOUS = { updatedAt: 50_000 };

it('stamps an edit with the time when the clock is ahead of the previous version', () => {
  expect(getNextStamp(PREVIOUS, 50_001)).toBe(50_001);
});

it('stamps an edit later than the previous version on a slow clock', () => {
  expect(getNextStamp(PREVIOUS, 1000)).toBeGreaterThan(PREVIOUS.updatedAt);
});

it('gives two slow phones different stamps', () => {
  expect(getNextStamp(PREVIOUS, 1234)).not.toBe(getNextStamp(PREVIOUS, 5678));
});
