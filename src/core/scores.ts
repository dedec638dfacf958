const DAY_MS = 86_400_000;

/** Drops the dates before UTC's yesterday, for which the server takes no score. */
export function filterScorableDates(isoDates: readonly string[], now: number): string[] {
  const earliestDate = new Date(now - DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
  return isoDates.filter((date) => date >= earliestDate);
}
