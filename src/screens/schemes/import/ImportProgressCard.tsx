import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { useStrings } from '../../../hooks/useStrings';
import type { ImportState } from '../../../importer/ImportController';
import { commonStrings } from '../../../localization/commonStrings';
import { importStrings } from '../../../localization/importStrings';
import { SPACING } from '../../../styles/metrics';

interface ImportProgressCardProps {
  state: ImportState;
  onCancel(): void;
}

export function ImportProgressCard({
  state: { status, fileName, percent },
  onCancel,
}: ImportProgressCardProps) {
  const strings = useStrings(importStrings);
  const { cancel } = useStrings(commonStrings);
  const title = strings.importing(fileName);
  const isCancelling = status.kind === 'cancelling';
  const caption =
    status.kind === 'choosing'
      ? strings.awaitingChoice
      : strings.progress(percent);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText
          variant="heading"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.title}
        >
          {title}
        </AppText>
        <Button
          isCompact
          variant="plain"
          label={cancel}
          isDisabled={isCancelling}
          onPress={onCancel}
        />
      </View>
      <ProgressBar fraction={percent / 100} label={title} />
      <AppText variant="caption" tone="secondary" style={styles.caption}>
        {isCancelling ? strings.cancelling : caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
  },
  title: { flex: 1 },
  caption: { marginTop: SPACING.sm, fontVariant: ['tabular-nums'] },
});
