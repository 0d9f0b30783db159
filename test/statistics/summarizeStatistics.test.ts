import { addDays } from '../../src/statistics/localDates';
import { summarizeStatistics } from '../../src/statistics/summarizeStatistics';
import type { DailyStat } from '../../src/storage/models';

function createStat(
  date: string,
  characterCount: number,
  schemeId = 'pinyin',
): DailyStat {
  return { date, characterCount, schemeCounts: { [schemeId]: characterCount } };
}

const STATS = [
  createStat('2026-11-01', 60, 'wubi86'),
  createStat('2026-12-30', 10),
  createStat('2026-12-31', 20),
  createStat('2027-01-01', 10, 'english'),
];

test('the range ends today and fills the days without counts', () => {
  expect(summarizeStatistics(STATS, '2027-01-02', 3).days).toEqual([
    { date: '2026-12-31', characterCount: 20 },
    { date: '2027-01-01', characterCount: 10 },
    { date: '2027-01-02', characterCount: 0 },
  ]);
});

test('the total and the scheme shares cover all time', () => {
  expect(summarizeStatistics(STATS, '2027-01-01', 7)).toMatchObject({
    totalCount: 100,
    schemeShares: [
      { schemeId: 'wubi86', fraction: 0.6 },
      { schemeId: 'pinyin', fraction: 0.3 },
      { schemeId: 'english', fraction: 0.1 },
    ],
  });
});

test.each([
  ['2027-01-01', 3],
  ['2027-01-02', 3],
  ['2027-01-03', 0],
])('on %s the streak is %i days', (today, expected) => {
  expect(summarizeStatistics(STATS, today, 7).streakDayCount).toBe(expected);
});

test('the daily average leaves out the days before the first count', () => {
  expect(
    summarizeStatistics(STATS.slice(2), '2027-01-02', 30).dailyAverage,
  ).toBe(10);
});

test('no counts give zeros', () => {
  expect(summarizeStatistics([], '2027-01-01', 7)).toMatchObject({
    totalCount: 0,
    dailyAverage: 0,
    streakDayCount: 0,
    schemeShares: [],
  });
});

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-15', -2, '2027-03-13'],
  ['2027-01-01', -365, '2026-01-01'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});
