import { useToast } from '../../../components/ToastProvider';
import { useStorageWrite } from '../../../hooks/useStoredData';
import { useStrings } from '../../../hooks/useStrings';
import {
  groupOmissions,
  type ImportResult,
} from '../../../importer/ImportResult';
import { importStrings } from '../../../localization/importStrings';
import { ImportOutcomeCard } from './ImportOutcomeCard';

interface ImportResultCardProps {
  result: ImportResult;
  onDismiss(): void;
}

export function ImportResultCard({
  result: { schemes, lineReport, omissions },
  onDismiss,
}: ImportResultCardProps) {
  const strings = useStrings(importStrings);
  const writeStorage = useStorageWrite();
  const showToast = useToast();
  const [{ id, name, importDetails }] = schemes;
  const isSingle = schemes.length === 1;
  const omissionCount = groupOmissions(omissions).flatMap(
    ({ names }) => names,
  ).length;
  const details = [
    isSingle && strings.entryCount(importDetails?.entryCount ?? 0),
    lineReport.skippedCount > 0 &&
      strings.skippedLineCount(lineReport.skippedCount),
    omissionCount > 0 && strings.omissionCount(omissionCount),
    !isSingle && schemes.map(scheme => scheme.name).join(strings.listSeparator),
  ];

  const selectScheme = () => {
    const isSaved = writeStorage(storage => {
      storage.schemes.updateScheme(id, { active: true });
      storage.settings.updateSettings({
        currentSchemeId: id,
        lastChineseSchemeId: id,
      });
    });
    if (isSaved) {
      showToast({ message: strings.schemeInUse(name) });
      onDismiss();
    }
  };

  return (
    <ImportOutcomeCard
      isFailure={false}
      title={
        isSingle
          ? strings.imported(name)
          : strings.importedSeveral(schemes.length)
      }
      caption={details.filter(Boolean).join(' · ')}
      lineReport={lineReport}
      omissions={omissions}
      action={{ label: strings.useScheme, onPress: selectScheme }}
      onDismiss={onDismiss}
    />
  );
}
