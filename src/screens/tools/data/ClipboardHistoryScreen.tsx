import { getClipPreview } from '../../../clipboard/getClipPreview';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { EmptyState } from '../../../components/EmptyState';
import { Footnote } from '../../../components/Footnote';
import { PushedScreen } from '../../../components/PushedScreen';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../components/ToastProvider';
import { useAppServices, useAppStorage } from '../../../hooks/useAppRuntime';
import { useEnvironment } from '../../../hooks/useEnvironment';
import {
  useReloadStoredData,
  useStorageWrite,
  useStoredData,
} from '../../../hooks/useStoredData';
import { useStrings } from '../../../hooks/useStrings';
import { clipboardHistoryStrings } from '../../../localization/clipboardHistoryStrings';
import { componentStrings } from '../../../localization/componentStrings';
import { MAX_CLIP_COUNT } from '../../../storage/limits';
import type { ClipEntry } from '../../../storage/models';
import type { AppStorage } from '../../../storage/repositories';
import { removeClipboardDatabase } from '../../../storage/recoverDatabases';
import { toStorageError } from '../../../storage/StorageError';
import { DeletableList } from './DeletableList';
import { formatClipTime } from './formatClipTime';
import { useItemSheet } from './useItemSheet';

/** Null when the file is damaged. */
function listEntries(storage: AppStorage): ClipEntry[] | null {
  try {
    return storage.clipboard.listEntries();
  } catch (error) {
    if (toStorageError(error).reason === 'damaged') {
      return null;
    }
    throw error;
  }
}

function DamagedHistory() {
  const services = useAppServices();
  const storage = useAppStorage();
  const strings = useStrings(clipboardHistoryStrings);
  const { saveFailed } = useStrings(componentStrings);
  const reloadStoredData = useReloadStoredData();
  const showToast = useToast();

  function resetHistory(): void {
    storage.close();
    removeClipboardDatabase(services).then(reloadStoredData, () =>
      showToast({ message: saveFailed, tone: 'error' }),
    );
  }

  return (
    <PushedScreen title={strings.title}>
      <EmptyState
        icon="warning-outline"
        accent="amber"
        title={strings.damagedTitle}
        message={strings.damagedMessage}
        action={{ label: strings.reset, onPress: resetHistory }}
      />
    </PushedScreen>
  );
}

export function ClipboardHistoryScreen() {
  const { platform, scheduler } = useAppServices();
  const { language } = useEnvironment();
  const strings = useStrings(clipboardHistoryStrings);
  const entries = useStoredData(listEntries);
  const writeStorage = useStorageWrite();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { sheet, openSheet, closeSheet } = useItemSheet<ClipEntry>();

  if (entries === null) {
    return <DamagedHistory />;
  }

  const formatTime = (entry: ClipEntry) =>
    formatClipTime(entry.createdAt, scheduler.getTime(), language);

  function deleteEntry(entry: ClipEntry): void {
    if (writeStorage(storage => storage.clipboard.deleteEntry(entry.id))) {
      showToast({
        message: strings.deleted,
        onUndo: () =>
          writeStorage(storage => storage.clipboard.restoreEntry(entry)),
      });
    }
  }

  async function clearEntries(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: strings.clearTitle,
      message: strings.clearMessage,
      confirmLabel: strings.clearAll,
      isDestructive: true,
    });
    if (
      isConfirmed &&
      writeStorage(storage => storage.clipboard.clearEntries())
    ) {
      showToast({ message: strings.cleared });
    }
  }

  return (
    <PushedScreen
      title={strings.title}
      isScrollable={false}
      action={
        entries.length > 0 && (
          <Button
            label={strings.clear}
            variant="plain"
            isCompact
            onPress={clearEntries}
          />
        )
      }
    >
      <DeletableList
        items={entries}
        getKey={entry => entry.id}
        getRowProps={entry => ({
          title: getClipPreview(entry.text),
          caption: formatTime(entry),
          onPress: () => openSheet(entry),
        })}
        onDelete={deleteEntry}
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-outline"
            accent="amber"
            title={strings.emptyTitle}
            message={strings.emptyMessage[platform]}
          />
        }
        ListFooterComponent={
          <Footnote isCentered>{strings.footnote(MAX_CLIP_COUNT)}</Footnote>
        }
      />
      {sheet && (
        <Sheet
          isOpen={sheet.isOpen}
          title={formatTime(sheet.item)}
          onClose={closeSheet}
        >
          <AppText selectable>{sheet.item.text}</AppText>
        </Sheet>
      )}
    </PushedScreen>
  );
}
