import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { useSchemes } from '../../hooks/useAppState';
import { useColors } from '../../hooks/useColors';
import { useStatisticsFormat } from '../../keyboard/statistics/useStatisticsFormat';
import type { SchemeShare } from '../../statistics/summarizeStatistics';
import { SPACING } from '../../styles/metrics';

const SHARE_ACCENTS = [
  'blue',
  'green',
  'amber',
  'violet',
  'cyan',
  'pink',
] as const;

function formatPercent(fraction: number): string {
  return fraction < 0.01 ? '<1%' : `${Math.round(fraction * 100)}%`;
}

export function SchemeShares({ shares }: { shares: readonly SchemeShare[] }) {
  const { formatScheme } = useStatisticsFormat();
  const schemes = useSchemes();
  const { accents } = useColors();
  return (
    <Card>
      {shares.map(({ schemeId, fraction }, index) => {
        const name = formatScheme(schemeId, schemes);
        return (
          <View key={schemeId} style={styles.share}>
            <View aria-hidden style={styles.labels}>
              <AppText numberOfLines={1} style={styles.name}>
                {name}
              </AppText>
              <AppText variant="caption" tone="secondary">
                {formatPercent(fraction)}
              </AppText>
            </View>
            <ProgressBar
              fraction={fraction}
              label={name}
              color={accents[SHARE_ACCENTS[index % SHARE_ACCENTS.length]].text}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  share: { gap: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
