import { clipboardHistoryStrings } from '../../../localization/clipboardHistoryStrings';
import type { Language } from '../../../services/Environment';
import { addDays } from '../../../statistics/localDates';
import { formatLocalDate } from '../../../storage/formatLocalDate';

function formatDay(
  time: number,
  currentTime: number,
  language: Language,
): string {
  const strings = clipboardHistoryStrings[language];
  const today = formatLocalDate(currentTime);
  const date = new Date(time);
  switch (formatLocalDate(time)) {
    case today:
      return strings.today;
    case addDays(today, -1):
      return strings.yesterday;
    default:
      return date.toLocaleDateString(language, {
        year:
          date.getFullYear() === new Date(currentTime).getFullYear()
            ? undefined
            : 'numeric',
        month: 'short',
        day: 'numeric',
      });
  }
}

export function formatClipTime(
  time: number,
  currentTime: number,
  language: Language,
): string {
  const clockTime = new Date(time).toLocaleTimeString(language, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return `${formatDay(time, currentTime, language)} · ${clockTime}`;
}
