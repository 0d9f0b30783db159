import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StatisticsSummary } from '../../statistics/summarizeStatistics';
import { KeyboardText } from '../components/KeyboardText';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useMetrics } from '../useMetrics';
import { usePalette } from '../usePalette';
import { useSetting } from '../useSetting';
import { CARD_HEIGHT, CARD_WIDTH, StatisticsCard } from './StatisticsCard';
import { useStatisticsFormat } from './useStatisticsFormat';
import { WeekBars } from './WeekBars';

/** The panel's header, margins and padding. */
const PANEL_CHROME_HEIGHT = 64;
const MAX_CARD_WIDTH_FRACTION = 0.32;
/** From this width on, the bars stand beside the figures instead of under them. */
const WIDE_PANEL_WIDTH = 520;
/** Below this width the figure is smaller and the streak is left to the card. */
const NARROW_PANEL_WIDTH = 360;

interface StatisticsOverviewProps {
  summary: StatisticsSummary;
  cardRef: Ref<View>;
}

export function StatisticsOverview({
  summary,
  cardRef,
}: StatisticsOverviewProps) {
  const { storage } = useKeyboardRuntime();
  const [schemes] = useState(() => storage.schemes.listSchemes());
  const { strings, formatCount } = useStatisticsFormat();
  const palette = usePalette();
  const theme = useSetting('theme');
  const pet = useSetting('pet');
  const { keysWidth, keysHeight } = useMetrics();
  const { characterCount } = summary.today;
  const isNarrow = keysWidth < NARROW_PANEL_WIDTH;
  const total = `${strings.total} ${formatCount(summary.totalCount)}`;
  const streak = `${strings.streak} ${strings.dayCount(summary.streakDayCount)}`;
  const cardScale = Math.min(
    (keysHeight - PANEL_CHROME_HEIGHT) / CARD_HEIGHT,
    (keysWidth * MAX_CARD_WIDTH_FRACTION) / CARD_WIDTH,
  );

  return (
    <View style={styles.overview}>
      <View
        style={[
          styles.details,
          keysWidth >= WIDE_PANEL_WIDTH && styles.wideDetails,
        ]}
      >
        <View style={styles.figures}>
          <KeyboardText
            testID="statistics-today"
            size={isNarrow ? 21 : 28}
            weight="800"
            numberOfLines={1}
          >
            {formatCount(characterCount)}
            <KeyboardText size={13} weight="400" color={palette.secondaryText}>
              {`  ${strings.characterUnit(characterCount)}`}
            </KeyboardText>
          </KeyboardText>
          <KeyboardText
            size={12}
            color={palette.secondaryText}
            numberOfLines={1}
          >
            {isNarrow ? total : `${total} · ${streak}`}
          </KeyboardText>
        </View>
        <WeekBars days={summary.days} palette={palette} />
      </View>
      <StatisticsCard
        ref={cardRef}
        summary={summary}
        schemes={schemes}
        theme={theme}
        pet={pet}
        scale={cardScale}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: 16,
    paddingRight: 10,
    paddingBottom: 10,
  },
  details: { flex: 1, alignSelf: 'stretch', gap: 8 },
  wideDetails: { flexDirection: 'row', gap: 32 },
  figures: { justifyContent: 'center' },
});
