import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { PushedScreen } from '../../components/PushedScreen';
import { useAppServices } from '../../hooks/useAppRuntime';
import { useSchemes, useSettings } from '../../hooks/useAppState';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { useStrings } from '../../hooks/useStrings';
import {
  CARD_HEIGHT,
  CARD_WIDTH,
  StatisticsCard,
} from '../../keyboard/statistics/StatisticsCard';
import {
  useCardExport,
  type CardExportStatus,
} from '../../keyboard/statistics/useCardExport';
import { WEEK_DAY_COUNT } from '../../keyboard/statistics/WeekBars';
import { setupStrings } from '../../localization/setupStrings';
import { statisticsStrings } from '../../localization/statisticsStrings';
import { SPACING } from '../../styles/metrics';
import { useStatisticsSummary } from './useStatisticsSummary';

/** The header, the buttons and their margins. */
const SCREEN_CHROME_HEIGHT = 160;

function ExportNotice({ status }: { status: CardExportStatus }) {
  const strings = useStrings(statisticsStrings);
  const { openSettings: label } = useStrings(setupStrings);
  const openSettings = useOpenSettings('openAppSettings');
  switch (status) {
    case 'saved':
      return <Notice tone="success" message={strings.saved} />;
    case 'failed':
      return (
        <Notice
          tone="error"
          title={strings.exportFailedTitle}
          message={strings.exportFailedMessage}
        />
      );
    case 'permissionDenied':
      return (
        <Notice
          tone="warning"
          title={strings.permissionDeniedTitle}
          message={strings.permissionDeniedMessage}
          action={{ label, onPress: openSettings }}
        />
      );
    default:
      return null;
  }
}

/** Reached only when there are counts. */
export function StatsCardScreen() {
  const { imageExporter, imageSharer } = useAppServices();
  const strings = useStrings(statisticsStrings);
  const summary = useStatisticsSummary(WEEK_DAY_COUNT);
  const schemes = useSchemes();
  const { theme, pet } = useSettings();
  const { width, height } = useSafeAreaFrame();
  const { cardRef, status, saveCard, shareCard } = useCardExport(imageExporter);

  // The notice is pinned with the buttons, so that it is seen wherever the card is scrolled to.
  const footer = (
    <>
      <ExportNotice status={status} />
      <View style={styles.buttons}>
        <Button
          label={strings.saveToPhotos}
          icon="download-outline"
          isBusy={status === 'saving'}
          isDisabled={status === 'sharing'}
          onPress={saveCard}
          style={styles.button}
        />
        <Button
          label={strings.share}
          icon="share-outline"
          variant="secondary"
          isBusy={status === 'sharing'}
          isDisabled={status === 'saving'}
          onPress={() => shareCard(imageSharer)}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <PushedScreen title={strings.cardTitle} footer={footer}>
      <View style={styles.card}>
        <StatisticsCard
          ref={cardRef}
          summary={summary}
          schemes={schemes}
          theme={theme}
          pet={pet}
          scale={Math.min(
            1,
            (width - 2 * SPACING.lg) / CARD_WIDTH,
            (height - SCREEN_CHROME_HEIGHT) / CARD_HEIGHT,
          )}
        />
      </View>
      <Footnote isCentered>{strings.privacyNote}</Footnote>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: SPACING.md },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
