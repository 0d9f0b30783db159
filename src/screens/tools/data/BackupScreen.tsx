import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Footnote } from '../../../components/Footnote';
import { FullAccessNotice } from '../../../components/FullAccessNotice';
import { IconTile } from '../../../components/IconTile';
import { Notice } from '../../../components/Notice';
import { PushedScreen } from '../../../components/PushedScreen';
import { useStrings } from '../../../hooks/useStrings';
import { backupStrings } from '../../../localization/backupStrings';
import { SPACING } from '../../../styles/metrics';
import { useBackup } from './useBackup';

export function BackupScreen() {
  const strings = useStrings(backupStrings);
  const { busyOperation, getOutcome, startExport, startRestore } = useBackup();
  const sections = [
    {
      operation: 'export',
      tile: <IconTile icon="archive-outline" accent="green" />,
      title: strings.exportTitle,
      message: strings.exportMessage,
      button: {
        label: strings.exportAction,
        variant: 'primary',
        onPress: startExport,
      },
    },
    {
      operation: 'restore',
      tile: <IconTile icon="refresh-outline" accent="blue" />,
      title: strings.restoreTitle,
      message: strings.restoreMessage,
      button: {
        label: strings.restoreAction,
        variant: 'secondary',
        onPress: startRestore,
      },
    },
  ] as const;

  return (
    <PushedScreen title={strings.title}>
      <FullAccessNotice message={strings.waitingForFullAccess} />
      {sections.map(({ operation, tile, title, message, button }) => {
        const outcome = getOutcome(operation);
        return (
          <Card key={operation}>
            <View style={styles.heading}>
              {tile}
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
            </View>
            <AppText tone="secondary">{message}</AppText>
            {outcome && <Notice {...outcome} />}
            <Button
              {...button}
              isBusy={busyOperation === operation}
              isDisabled={busyOperation !== null}
            />
          </Card>
        );
      })}
      <Footnote>{strings.footnote}</Footnote>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
