import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button, type ButtonAction } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStrings } from '../../../hooks/useStrings';
import type { Omission } from '../../../importer/ImportResult';
import type { LineReport } from '../../../importer/LineReport';
import { commonStrings } from '../../../localization/commonStrings';
import { importStrings } from '../../../localization/importStrings';
import { SPACING } from '../../../styles/metrics';
import { ImportReportSheet } from './ImportReportSheet';

interface ImportOutcomeCardProps {
  isFailure: boolean;
  title: string;
  caption: string;
  lineReport: LineReport;
  omissions: readonly Omission[];
  action: ButtonAction;
  onDismiss(): void;
  children?: ReactNode;
}

export function ImportOutcomeCard({
  isFailure,
  title,
  caption,
  lineReport,
  omissions,
  action,
  onDismiss,
  children,
}: ImportOutcomeCardProps) {
  const strings = useStrings(importStrings);
  const { close } = useStrings(commonStrings);
  const [isReportOpen, setReportOpen] = useState(false);
  useAnnouncement(`${title}. ${caption}`);
  const hasReport = lineReport.skippedCount > 0 || omissions.length > 0;
  return (
    <Card>
      <View style={styles.header}>
        <IconTile
          icon={isFailure ? 'alert-circle-outline' : 'checkmark'}
          accent={isFailure ? 'red' : 'green'}
        />
        <View accessible style={styles.texts}>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" tone="secondary" numberOfLines={3}>
            {caption}
          </AppText>
        </View>
        <IconButton
          icon="close"
          tone="secondary"
          label={close}
          onPress={onDismiss}
        />
      </View>
      {children}
      <View style={styles.actions}>
        {hasReport && (
          <Button
            isCompact
            variant="secondary"
            label={strings.showReport}
            onPress={() => setReportOpen(true)}
            style={styles.action}
          />
        )}
        <Button isCompact {...action} style={styles.action} />
      </View>
      <ImportReportSheet
        isOpen={isReportOpen}
        lineReport={lineReport}
        omissions={omissions}
        onClose={() => setReportOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
    marginTop: -SPACING.xs,
  },
  texts: { flex: 1, marginLeft: SPACING.md },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
