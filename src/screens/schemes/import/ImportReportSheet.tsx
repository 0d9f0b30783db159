import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useColors } from '../../../hooks/useColors';
import { useStrings } from '../../../hooks/useStrings';
import { groupOmissions, type Omission } from '../../../importer/ImportResult';
import type { LineReport } from '../../../importer/LineReport';
import { importStrings } from '../../../localization/importStrings';
import { RADIUS, SPACING } from '../../../styles/metrics';

const LINES_PER_PAGE = 25;

interface ReportItemProps {
  title: string;
  caption?: string;
  /** Text from the imported file. */
  quotation: string;
}

function ReportItem({ title, caption, quotation }: ReportItemProps) {
  const colors = useColors();
  return (
    <View
      accessible
      style={[styles.item, { backgroundColor: colors.controlFill }]}
    >
      <AppText variant="label">{title}</AppText>
      {caption !== undefined && (
        <AppText variant="caption" tone="secondary">
          {caption}
        </AppText>
      )}
      <AppText
        variant="caption"
        tone={caption === undefined ? 'secondary' : 'text'}
      >
        {quotation}
      </AppText>
    </View>
  );
}

function SkippedLines({ skippedCount, lines }: LineReport) {
  const strings = useStrings(importStrings);
  const [shownCount, setShownCount] = useState(LINES_PER_PAGE);
  return (
    <View style={styles.list}>
      <AppText role="heading" variant="heading">
        {strings.skippedLineCount(skippedCount)}
      </AppText>
      {lines
        .slice(0, shownCount)
        .map(({ fileName, lineNumber, reason, excerpt }, index) => (
          <ReportItem
            key={index}
            title={strings.skipReasons[reason]}
            caption={strings.lineLocation(fileName, lineNumber)}
            quotation={excerpt.replace(/\t/g, ' ⇥ ')}
          />
        ))}
      {shownCount < lines.length ? (
        <Button
          variant="plain"
          label={strings.showMoreLines}
          onPress={() => setShownCount(shownCount + LINES_PER_PAGE)}
        />
      ) : (
        skippedCount > lines.length && (
          <AppText variant="caption" tone="secondary" isCentered>
            {strings.moreLines(skippedCount - lines.length)}
          </AppText>
        )
      )}
    </View>
  );
}

interface ImportReportSheetProps {
  isOpen: boolean;
  lineReport: LineReport;
  omissions: readonly Omission[];
  onClose(): void;
}

export function ImportReportSheet({
  isOpen,
  lineReport,
  omissions,
  onClose,
}: ImportReportSheetProps) {
  const strings = useStrings(importStrings);
  return (
    <Sheet isOpen={isOpen} title={strings.reportTitle} onClose={onClose}>
      {omissions.length > 0 && (
        <View style={styles.list}>
          {groupOmissions(omissions).map(({ kind, names }) => (
            <ReportItem
              key={kind}
              title={strings.omissionKinds[kind]}
              quotation={names.join(strings.listSeparator)}
            />
          ))}
        </View>
      )}
      {lineReport.skippedCount > 0 && <SkippedLines {...lineReport} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  item: { gap: 2, padding: SPACING.md, borderRadius: RADIUS.md },
});
