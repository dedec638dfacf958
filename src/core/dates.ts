import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the phone's calendar date at `time` as YYYY-MM-DD. */
export function formatIsoDate(time: Date | number): string {
  return formatISO(time, { representation: 'date' });
}

export function shiftIsoDate(isoDate: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(isoDate), dayCount));
}

/** Stamps an edit later than the version it replaces, even when the clock is behind. */
export function getNextStamp(previous: { updatedAt: number } | undefined, now: number): number {
  if (!previous || now > previous.updatedAt) return now;
  // A stamp also identifies a version, so two slow phones must not both add just 1.
  return previous.updatedAt + 1 + (now % 1000);
}

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Returns the time as HH:mm. */
export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}
