import { useMemo } from 'react';
import { useAppServices } from '../../hooks/useAppRuntime';
import { useStoredData } from '../../hooks/useStoredData';
import {
  summarizeStatistics,
  type StatisticsSummary,
} from '../../statistics/summarizeStatistics';
import { formatLocalDate } from '../../storage/formatLocalDate';
import type { AppStorage } from '../../storage/repositories';

const listDailyStats = (storage: AppStorage) =>
  storage.statistics.listDailyStats();

export function useStatisticsSummary(rangeDayCount: number): StatisticsSummary {
  const stats = useStoredData(listDailyStats);
  const today = formatLocalDate(useAppServices().scheduler.getTime());
  return useMemo(
    () => summarizeStatistics(stats, today, rangeDayCount),
    [rangeDayCount, stats, today],
  );
}
