import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Footnote } from '../../../components/Footnote';
import { SegmentedControl } from '../../../components/SegmentedControl';
import {
  CHORD_SCHEME_IDS,
  type ChordScheme,
} from '../../../engine/chord/chordSchemes';
import { useUpdateSettings } from '../../../hooks/useAppState';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { useStrings } from '../../../hooks/useStrings';
import { chordStrings } from '../../../localization/chordStrings';
import { SPACING } from '../../../styles/metrics';
import { GestureChart } from './GestureChart';

/** The choice of scheme, and every gesture of the chosen one. */
export function ChordChart({ scheme }: { scheme: ChordScheme }) {
  const strings = useStrings(chordStrings);
  const updateSettings = useUpdateSettings();
  const contentStyle = useListContentStyle();
  return (
    <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
      <Card style={styles.schemeCard}>
        <SegmentedControl
          label={strings.scheme}
          options={CHORD_SCHEME_IDS.map(id => ({
            value: id,
            label: strings.schemeNames[id],
          }))}
          value={scheme.id}
          isFullWidth
          onChange={chordSchemeId => updateSettings({ chordSchemeId })}
        />
        <AppText variant="caption" tone="secondary">
          {strings.schemeCaptions[scheme.id]}
        </AppText>
      </Card>
      <GestureChart title={strings.initials} gestures={scheme.initials} />
      <GestureChart title={strings.finals} gestures={scheme.finals} />
      <Footnote>{strings.chartFootnote}</Footnote>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  schemeCard: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
