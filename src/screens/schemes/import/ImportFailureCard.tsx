import { AppText } from '../../../components/AppText';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useStrings } from '../../../hooks/useStrings';
import type { ImportFailure } from '../../../importer/ImportError';
import { createLineReport } from '../../../importer/LineReport';
import { getImportFailureMessage } from '../../../localization/importFailureStrings';
import { importStrings } from '../../../localization/importStrings';
import { ImportOutcomeCard } from './ImportOutcomeCard';

interface ImportFailureCardProps {
  fileName: string;
  failure: ImportFailure;
  onRetry(): void;
  onDismiss(): void;
}

export function ImportFailureCard({
  fileName,
  failure,
  onRetry,
  onDismiss,
}: ImportFailureCardProps) {
  const strings = useStrings(importStrings);
  const { language } = useEnvironment();
  return (
    <ImportOutcomeCard
      isFailure
      title={strings.failed}
      caption={fileName}
      lineReport={failure.lineReport ?? createLineReport()}
      omissions={[]}
      action={{ label: strings.chooseAnotherFile, onPress: onRetry }}
      onDismiss={onDismiss}
    >
      <AppText selectable>{getImportFailureMessage(failure, language)}</AppText>
    </ImportOutcomeCard>
  );
}
