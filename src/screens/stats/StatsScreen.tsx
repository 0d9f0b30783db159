import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { FullAccessNotice } from '../../components/FullAccessNotice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabScreen } from '../../components/TabScreen';
import { useSchemes } from '../../hooks/useAppState';
import { useStatisticsFormat } from '../../keyboard/statistics/useStatisticsFormat';
import { SPACING } from '../../styles/metrics';
import { DailyChart } from './DailyChart';
import { SchemeShares } from './SchemeShares';
import { useStatisticsSummary } from './useStatisticsSummary';

const RANGE_DAY_COUNTS = [7, 14, 30];
const DEFAULT_RANGE_DAY_COUNT = 14;

function FigureTile({ label, value }: { label: string; value: string }) {
  return (
    <Card style={styles.tile}>
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
      <AppText variant="title" numberOfLines={2}>
        {value}
      </AppText>
    </Card>
  );
}

export function StatsScreen() {
  const navigation = useNavigation();
  const { strings, formatCount, formatScheme } = useStatisticsFormat();
  const schemes = useSchemes();
  const [rangeDayCount, setRangeDayCount] = useState(DEFAULT_RANGE_DAY_COUNT);
  const summary = useStatisticsSummary(rangeDayCount);
  const hasCounts = summary.totalCount > 0;

  const rangeControl = (
    <SegmentedControl<number>
      label={strings.range}
      options={RANGE_DAY_COUNTS.map(value => ({
        value,
        label: strings.rangeOption(value),
        accessibilityLabel: strings.dayCount(value),
      }))}
      value={rangeDayCount}
      onChange={setRangeDayCount}
    />
  );

  return (
    <TabScreen title={strings.title} action={hasCounts && rangeControl}>
      <FullAccessNotice message={strings.waitingForFullAccess} />
      {hasCounts ? (
        <>
          <DailyChart days={summary.days} />
          <View style={styles.tileRow}>
            <FigureTile
              label={strings.total}
              value={formatCount(summary.totalCount)}
            />
            <FigureTile
              label={strings.mostUsed}
              value={formatScheme(summary.schemeShares[0].schemeId, schemes)}
            />
          </View>
          <View style={styles.tileRow}>
            <FigureTile
              label={strings.dailyAverage}
              value={formatCount(summary.dailyAverage)}
            />
            <FigureTile
              label={strings.streak}
              value={strings.dayCount(summary.streakDayCount)}
            />
          </View>
          <SchemeShares shares={summary.schemeShares} />
          <Button
            label={strings.createCard}
            icon="image-outline"
            onPress={() => navigation.navigate('StatsCard')}
          />
        </>
      ) : (
        <EmptyState
          icon="stats-chart-outline"
          accent="green"
          title={strings.emptyTitle}
          message={strings.emptyMessage}
        />
      )}
      <Footnote isCentered>{strings.privacyNote}</Footnote>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tileRow: { flexDirection: 'row', gap: SPACING.md },
  tile: { flex: 1, gap: 0, paddingVertical: SPACING.md },
});
