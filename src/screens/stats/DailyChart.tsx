import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-svg-charts';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStatisticsFormat } from '../../keyboard/statistics/useStatisticsFormat';
import type { DayCount } from '../../statistics/summarizeStatistics';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../../styles/metrics';
import { CHART_COLORS } from '../../styles/statisticsColors';

const CHART_HEIGHT = 148;
const MAX_WIDE_BAR_COUNT = 14;

/** Characters a day, ending today. A tap on a bar shows that day's figure. */
export function DailyChart({ days }: { days: readonly DayCount[] }) {
  const { strings, formatCount, formatDate } = useStatisticsFormat();
  const colors = CHART_COLORS[useEnvironment().colorScheme];
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const today = days[days.length - 1];
  const selectedDay = days.find(day => day.date === selectedDate) ?? today;

  const formatDay = (day: DayCount, weekday?: 'short') =>
    day === today
      ? strings.today
      : formatDate(day.date, { weekday, month: 'short', day: 'numeric' });

  // The chart draws rectangles; a stroke with round joins rounds their corners.
  const radius = days.length > MAX_WIDE_BAR_COUNT ? 2 : 4;
  const bars = days.map(day => {
    const unselectedColor =
      day.characterCount > 0 ? colors.bar : colors.emptyBar;
    const color = day === selectedDay ? colors.selectedBar : unselectedColor;
    return { ...day, svg: { fill: color, stroke: color } };
  });

  return (
    <Card>
      <View aria-live="polite">
        <AppText variant="caption" tone="secondary">
          {formatDay(selectedDay, 'short')}
        </AppText>
        <View style={styles.figureLine}>
          <AppText
            testID="stats-day-count"
            variant="largeTitle"
            style={styles.figure}
          >
            {formatCount(selectedDay.characterCount)}
          </AppText>
          <AppText tone="secondary">
            {strings.characterUnit(selectedDay.characterCount)}
          </AppText>
        </View>
      </View>
      <View>
        <BarChart
          style={styles.chart}
          data={bars}
          yAccessor={({ item }) => item.characterCount}
          yMin={0}
          yMax={Math.max(1, ...days.map(day => day.characterCount))}
          spacingInner={0.3 + (radius * days.length) / 200}
          spacingOuter={0.15}
          contentInset={{
            top: radius,
            bottom: radius,
            left: radius,
            right: radius,
          }}
          svg={{ strokeWidth: 2 * radius, strokeLinejoin: 'round' }}
        />
        <View style={styles.targets}>
          {days.map(day => (
            <Touchable
              key={day.date}
              testID={`stats-bar-${day.date}`}
              aria-label={`${formatDay(day, 'short')}, ${formatCount(day.characterCount)} ${strings.characterUnit(day.characterCount)}`}
              onPress={() => setSelectedDate(day.date)}
              style={styles.target}
            />
          ))}
        </View>
      </View>
      <View aria-hidden style={styles.axis}>
        {[days[0], days[Math.floor((days.length - 1) / 2)], today].map(day => (
          <AppText
            key={day.date}
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {formatDay(day)}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figureLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  figure: { fontSize: 38, lineHeight: 46 },
  chart: { height: CHART_HEIGHT },
  targets: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  target: { flex: 1 },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACING.xs,
  },
});
