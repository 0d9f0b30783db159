import { StyleSheet, View } from 'react-native';
import type { DayCount } from '../../statistics/summarizeStatistics';
import type { KeyboardPalette } from '../../styles/KeyboardPalette';
import { FixedText } from './FixedText';
import { useStatisticsFormat } from './useStatisticsFormat';

export const WEEK_DAY_COUNT = 7;

interface WeekBarsProps {
  /** The last is today. */
  days: readonly DayCount[];
  palette: KeyboardPalette;
}

/** Fills its parent with one bar a day. */
export function WeekBars({ days, palette }: WeekBarsProps) {
  const { strings, formatCount, formatDate } = useStatisticsFormat();
  const maxCount = Math.max(1, ...days.map(day => day.characterCount));
  return (
    <View style={styles.row}>
      {days.map(({ date, characterCount }, index) => {
        const isToday = index === days.length - 1;
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatDate(date, { weekday: 'long' })}, ${formatCount(characterCount)} ${strings.characterUnit(characterCount)}`}
            style={styles.day}
          >
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  !isToday && styles.pastBar,
                  {
                    height: `${(characterCount / maxCount) * 100}%`,
                    backgroundColor: palette.accentText,
                  },
                ]}
              />
            </View>
            <FixedText
              size={10}
              weight={isToday ? '700' : '500'}
              color={isToday ? palette.accentText : palette.secondaryText}
            >
              {formatDate(date, { weekday: 'narrow' })}
            </FixedText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: 6 },
  day: { flex: 1, alignItems: 'center', gap: 4 },
  track: { flex: 1, width: '100%', maxWidth: 26, justifyContent: 'flex-end' },
  bar: { minHeight: 3, borderRadius: 5 },
  pastBar: { opacity: 0.32 },
});
