import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PushedScreen } from '../../components/PushedScreen';
import { RowGroup } from '../../components/RowGroup';
import { useStrings } from '../../hooks/useStrings';
import { typingGuideStrings } from '../../localization/typingGuideStrings';
import { SPACING } from '../../styles/metrics';
import { GestureIllustration, type GestureName } from './GestureIllustration';

function Tip({ gesture }: { gesture: GestureName }) {
  const { title, detail } = useStrings(typingGuideStrings).tips[gesture];
  return (
    <View style={styles.tip}>
      <GestureIllustration gesture={gesture} />
      <View style={styles.texts}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

export function TypingGuideScreen() {
  const strings = useStrings(typingGuideStrings);
  return (
    <PushedScreen title={strings.title}>
      <Card>
        <AppText>{strings.introduction}</AppText>
      </Card>
      <RowGroup title={strings.bufferSection}>
        <Tip gesture="openBuffer" />
        <Tip gesture="insertBlock" />
        <Tip gesture="importField" />
      </RowGroup>
      <RowGroup title={strings.keysSection}>
        <Tip gesture="moveCaret" />
        <Tip gesture="swipeSymbol" />
        <Tip gesture="holdKey" />
      </RowGroup>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  tip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACING.lg,
  },
  texts: { flex: 1, gap: 2 },
});
