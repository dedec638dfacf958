import { create } from 'zustand';

import { subscribeToResume } from '@/api/connectivity';
import { formatIsoDate } from '@/core/dates';

const MINUTE_MS = 60_000;

const useClock = create(() => ({ now: Date.now() }));

/** Updates the clock on each full minute, midnight among them; returns the function that stops it. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function updateClock(): void {
    const now = Date.now();
    useClock.setState({ now });
    clearTimeout(timer);
    timer = setTimeout(updateClock, MINUTE_MS - (now % MINUTE_MS));
  }
  updateClock();
  // Timers do not run while the app is in the background.
  const unsubscribe = subscribeToResume(updateClock);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

export function useNow(): number {
  return useClock((clock) => clock.now);
}

/** The phone's calendar date as YYYY-MM-DD. */
export function useToday(): string {
  return useClock((clock) => formatIsoDate(clock.now));
}
