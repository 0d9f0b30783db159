import { Button } from '../components/Button';
import { useConfirmation } from '../components/ConfirmationProvider';
import { EmptyState } from '../components/EmptyState';
import { Footnote } from '../components/Footnote';
import { TabScreen } from '../components/TabScreen';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../localization/commonStrings';
import { navigationStrings } from '../localization/navigationStrings';
import type { AppServices } from '../services/Services';
import { renameDamagedDatabase } from '../storage/recoverDatabases';
import type { StorageErrorReason } from '../storage/StorageError';

interface StorageErrorScreenProps {
  reason: StorageErrorReason;
  services: AppServices;
  onRetry(): void;
}

export function StorageErrorScreen({
  reason,
  services,
  onRetry,
}: StorageErrorScreenProps) {
  const strings = useStrings(navigationStrings);
  const common = useStrings(commonStrings);
  const requestConfirmation = useConfirmation();

  const startOver = async () => {
    const isConfirmed = await requestConfirmation({
      title: strings.startOverTitle,
      message: strings.startOverMessage,
      confirmLabel: strings.startOver,
      isDestructive: true,
    });
    if (isConfirmed) {
      // After a failed rename the next attempt to open reports the cause.
      renameDamagedDatabase(services).then(onRetry, onRetry);
    }
  };

  return (
    <TabScreen title={common.appName}>
      <EmptyState
        icon="server-outline"
        accent="amber"
        title={strings.storageErrorTitle}
        message={strings.storageErrors[reason]}
        action={{ label: common.retry, onPress: onRetry }}
      />
      <Footnote isCentered>{strings.storageErrorNote}</Footnote>
      {reason === 'damaged' && (
        <Button
          variant="destructive"
          label={strings.startOver}
          onPress={startOver}
        />
      )}
    </TabScreen>
  );
}
