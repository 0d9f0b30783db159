import { useEnvironment } from '../../hooks/useEnvironment';
import { getSchemeName } from '../../localization/schemeNameStrings';
import { statisticsStrings } from '../../localization/statisticsStrings';
import { parseLocalDate } from '../../statistics/localDates';
import type { Scheme } from '../../storage/models';

/** The statistics' strings, with its numbers, dates and scheme names in the user's language. */
export function useStatisticsFormat() {
  const { language } = useEnvironment();
  const strings = statisticsStrings[language];
  return {
    strings,
    formatCount: (count: number) => count.toLocaleString(language),
    formatDate: (date: string, options: Intl.DateTimeFormatOptions) =>
      parseLocalDate(date).toLocaleDateString(language, options),
    formatScheme(schemeId: string, schemes: readonly Scheme[]): string {
      const scheme = schemes.find(each => each.id === schemeId);
      return scheme ? getSchemeName(scheme, language) : strings.removedScheme;
    },
  };
}
