import type { DailyStat } from '../storage/models';
import { addDays } from './localDates';

export type DayCount = Pick<DailyStat, 'date' | 'characterCount'>;

export interface SchemeShare {
  schemeId: string;
  /** Of all characters ever counted, from 0 to 1. */
  fraction: number;
}

export interface StatisticsSummary {
  /** The range, oldest first. It ends today and includes the days without counts. */
  days: DayCount[];
  today: DayCount;
  /** Over the days of the range since the first count. */
  dailyAverage: number;
  totalCount: number;
  /** Consecutive days with counts. A today without counts does not end the streak yet. */
  streakDayCount: number;
  /** Most used first. */
  schemeShares: SchemeShare[];
}

function sumCounts(days: readonly DayCount[]): number {
  return days.reduce((sum, day) => sum + day.characterCount, 0);
}

function countStreakDays(
  countByDate: ReadonlyMap<string, number>,
  today: string,
): number {
  let dayCount = countByDate.has(today) ? 1 : 0;
  for (
    let date = addDays(today, -1);
    countByDate.has(date);
    date = addDays(date, -1)
  ) {
    dayCount += 1;
  }
  return dayCount;
}

function listSchemeShares(
  stats: readonly DailyStat[],
  totalCount: number,
): SchemeShare[] {
  const countByScheme = new Map<string, number>();
  for (const { schemeCounts } of stats) {
    for (const [schemeId, count] of Object.entries(schemeCounts)) {
      countByScheme.set(schemeId, (countByScheme.get(schemeId) ?? 0) + count);
    }
  }
  return Array.from(countByScheme, ([schemeId, count]) => ({
    schemeId,
    fraction: count / totalCount,
  })).sort((first, second) => second.fraction - first.fraction);
}

/** `stats` is oldest first, and `today` is a local `YYYY-MM-DD` date. */
export function summarizeStatistics(
  stats: readonly DailyStat[],
  today: string,
  rangeDayCount: number,
): StatisticsSummary {
  const countByDate = new Map(
    stats.map(stat => [stat.date, stat.characterCount]),
  );
  const days = Array.from({ length: rangeDayCount }, (_, index) => {
    const date = addDays(today, index + 1 - rangeDayCount);
    return { date, characterCount: countByDate.get(date) ?? 0 };
  });
  const countedDays = days.filter(day => day.date >= (stats[0]?.date ?? today));
  const totalCount = sumCounts(stats);
  return {
    days,
    today: days[days.length - 1],
    dailyAverage: Math.round(sumCounts(days) / Math.max(countedDays.length, 1)),
    totalCount,
    streakDayCount: countStreakDays(countByDate, today),
    schemeShares: listSchemeShares(stats, totalCount),
  };
}
