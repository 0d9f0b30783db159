import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStoreState } from '../../../hooks/useStore';
import { SPACING } from '../../../styles/metrics';
import { ImportFailureCard } from './ImportFailureCard';
import { ImportProgressCard } from './ImportProgressCard';
import { ImportResultCard } from './ImportResultCard';
import { SchemaChoiceSheet } from './SchemaChoiceSheet';
import { useImportController } from './useSchemeImport';

/** The running import or its outcome. Empty when there is neither. */
export function SchemeImportSection() {
  const controller = useImportController();
  const state = useStoreState(controller.state);
  const isFocused = useIsFocused();
  const { status, fileName } = state;
  const dismissOutcome = () => controller.dismissOutcome();
  const cancelImport = () => controller.cancelImport();

  function renderCard() {
    if (status.kind === 'imported') {
      return (
        <ImportResultCard result={status.result} onDismiss={dismissOutcome} />
      );
    }
    return status.kind === 'failed' ? (
      <ImportFailureCard
        fileName={fileName}
        failure={status.failure}
        onRetry={() => controller.startImport()}
        onDismiss={dismissOutcome}
      />
    ) : (
      <ImportProgressCard state={state} onCancel={cancelImport} />
    );
  }

  return (
    <>
      {status.kind !== 'idle' && status.kind !== 'picking' && (
        <View style={styles.card}>{renderCard()}</View>
      )}
      <SchemaChoiceSheet
        choices={
          status.kind === 'choosing' && isFocused ? status.choices : null
        }
        onConfirm={ids => controller.chooseSchemas(ids)}
        onClose={cancelImport}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
});
