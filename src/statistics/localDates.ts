import { formatLocalDate } from '../storage/formatLocalDate';

/** Returns noon of the `YYYY-MM-DD` date, an hour that no daylight saving change skips. */
export function parseLocalDate(date: string): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function addDays(date: string, dayCount: number): string {
  const result = parseLocalDate(date);
  return formatLocalDate(result.setDate(result.getDate() + dayCount));
}
