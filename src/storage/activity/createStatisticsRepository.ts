import type { Scheduler } from '../../services/Scheduler';
import { formatLocalDate } from '../formatLocalDate';
import type { DailyStat } from '../models';
import type { StatisticsRepository } from '../repositories';
import { selectAllRows } from './activityRows';
import type { ActivityStore } from './ActivityStore';
import { DAILY_COUNT_TABLE, type DailyCount } from './activityTables';

function groupByDate(counts: readonly DailyCount[]): DailyStat[] {
  const statByDate = new Map<string, DailyStat>();
  for (const { date, schemeId, characterCount } of counts) {
    const stat = statByDate.get(date) ?? {
      date,
      characterCount: 0,
      // A scheme id from a backup may be `constructor`.
      schemeCounts: Object.create(null) as DailyStat['schemeCounts'],
    };
    stat.characterCount += characterCount;
    stat.schemeCounts[schemeId] =
      (stat.schemeCounts[schemeId] ?? 0) + characterCount;
    statByDate.set(date, stat);
  }
  return Array.from(statByDate.values()).sort((first, second) =>
    first.date < second.date ? -1 : 1,
  );
}

export function createStatisticsRepository(
  store: ActivityStore,
  scheduler: Scheduler,
): StatisticsRepository {
  return {
    recordCharacters(schemeId, characterCount) {
      if (characterCount > 0) {
        const date = formatLocalDate(scheduler.getTime());
        store.record(pending =>
          pending.dailyCounts.add({ date, schemeId, characterCount }),
        );
      }
    },

    listDailyStats: () =>
      groupByDate(
        store
          .getSources()
          .flatMap(({ database }) => selectAllRows(database, DAILY_COUNT_TABLE))
          .concat(store.pending.dailyCounts.listRows()),
      ),
  };
}
