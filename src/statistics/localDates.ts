const MS_PER_DAY = 86_400_000;

/** Returns noon of the `YYYY-MM-DD` date, an hour that no daylight saving change skips. */
export function parseLocalDate(date: string): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** Counts in UTC, where every day has the same length and Hermes needs no time zone lookup. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY)
    .toISOString()
    .slice(0, date.length);
}
