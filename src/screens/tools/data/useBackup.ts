import { useState } from 'react';
import { BackupError } from '../../../backup/BackupError';
import { exportBackup, pickBackup } from '../../../backup/backupFiles';
import type { Backup } from '../../../backup/backupSchema';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { useAppServices, useAppStorage } from '../../../hooks/useAppRuntime';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useReloadStoredData } from '../../../hooks/useStoredData';
import { useStrings } from '../../../hooks/useStrings';
import { backupStrings } from '../../../localization/backupStrings';
import { BUILTIN_SCHEMES } from '../../../storage/builtinSchemes';
import { toStorageError } from '../../../storage/StorageError';
import { findMissingOutputs } from '../../schemes/layout/layoutRules';
import { getSchemeCapabilities } from '../../schemes/schemeCapabilities';

type Operation = 'export' | 'restore';

const PAINT_DELAY_MS = 50;

interface Outcome {
  tone: 'success' | 'error';
  title: string;
  message: string;
}

/** The rules by which the app's editors keep the keyboard able to type. */
function assertCanType({ layouts, builtinSchemes }: Backup): void {
  if (layouts.some(({ id, keys }) => findMissingOutputs(id, keys).length > 0)) {
    throw new BackupError('invalid', 'layouts');
  }
  const hasUnsupportedLayout = BUILTIN_SCHEMES.some(scheme =>
    builtinSchemes.some(
      ({ id, layoutId }) =>
        id === scheme.id &&
        !getSchemeCapabilities(scheme).layoutIds.includes(layoutId),
    ),
  );
  if (hasUnsupportedLayout) {
    throw new BackupError('invalid', 'builtinSchemes');
  }
}

export function useBackup() {
  const services = useAppServices();
  const storage = useAppStorage();
  const { language } = useEnvironment();
  const strings = useStrings(backupStrings);
  const requestConfirmation = useConfirmation();
  const reloadStoredData = useReloadStoredData();
  const [state, setState] = useState<{
    operation: Operation;
    isBusy: boolean;
    outcome: Outcome | null;
  } | null>(null);

  function describeError(error: unknown): string {
    if (error instanceof BackupError) {
      return error.code === 'invalid'
        ? strings.invalidValue(error.fieldPath)
        : strings.fileErrors[error.code];
    }
    return toStorageError(error).reason === 'diskFull'
      ? strings.diskFull
      : strings.unknownError;
  }

  /** `perform` resolves to the success message, or to null when the user cancels. */
  async function runOperation(
    operation: Operation,
    perform: () => Promise<string | null>,
  ): Promise<void> {
    setState({ operation, isBusy: true, outcome: null });
    let outcome: Outcome | null;
    try {
      const message = await perform();
      outcome =
        message === null
          ? null
          : { tone: 'success', title: strings.succeeded[operation], message };
    } catch (error) {
      outcome = {
        tone: 'error',
        title: strings.failed[operation],
        message: describeError(error),
      };
    }
    setState({ operation, isBusy: false, outcome });
  }

  async function restoreFromFile(): Promise<string | null> {
    const backup = await pickBackup(services);
    if (backup === null) {
      return null;
    }
    assertCanType(backup);
    const contents = strings.contents(
      backup.userPhrases.length,
      backup.learnedWords.length,
    );
    const date = new Date(backup.createdAt).toLocaleDateString(language, {
      year: 'numeric',
      month: 'long',
      day: 'numeric',
    });
    const isConfirmed = await requestConfirmation({
      title: strings.confirmTitle,
      message: `${date}\n${contents}\n\n${strings.restoreMessage}`,
      confirmLabel: strings.confirm,
    });
    if (!isConfirmed) {
      return null;
    }
    // Views are mounted when the JavaScript task ends, so a large restore would otherwise freeze the dialog on screen.
    await new Promise<void>(resolve => {
      services.scheduler.startTimer(resolve, PAINT_DELAY_MS);
    });
    storage.restoreUserData(backup);
    reloadStoredData();
    return contents;
  }

  return {
    busyOperation: state?.isBusy ? state.operation : null,
    getOutcome: (operation: Operation) =>
      state?.operation === operation ? state.outcome : null,
    startExport: () =>
      runOperation('export', () => exportBackup(services, storage)),
    startRestore: () => runOperation('restore', restoreFromFile),
  };
}
