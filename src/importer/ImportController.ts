import type { DocumentPicker, PickedFile } from '../services/DocumentPicker';
import { Store, type ReadableStore } from '../services/Store';
import { removeStrayFiles } from './importDirectories';
import { getImportFailure, type ImportFailure } from './ImportError';
import { importFile } from './importFile';
import type { ImportResult } from './ImportResult';
import type { ImportServices } from './ImportServices';
import { ImportTask } from './ImportTask';
import type { SchemaChoice } from './rime/listSchemas';

type ImportStatus =
  | { kind: 'idle' | 'picking' | 'running' | 'cancelling' }
  | { kind: 'choosing'; choices: readonly SchemaChoice[] }
  | { kind: 'imported'; result: ImportResult }
  | { kind: 'failed'; failure: ImportFailure };

export interface ImportState {
  status: ImportStatus;
  fileName: string;
  /** A whole number, so that views update at most a hundred times. */
  percent: number;
}

export function isImportBusy({ status }: ImportState): boolean {
  return !['idle', 'imported', 'failed'].includes(status.kind);
}

/** The companion app's one import at a time, and the clean-up of imported files. */
export class ImportController {
  private readonly store = new Store<ImportState>({
    status: { kind: 'idle' },
    fileName: '',
    percent: 0,
  });
  readonly state: ReadableStore<ImportState> = this.store;
  private task: ImportTask | null = null;
  private resolveChoice: ((ids: readonly string[]) => void) | null = null;
  /** Serializes imports and clean-ups, since a clean-up removes the files of a running import. */
  private queue: Promise<void> = Promise.resolve();

  constructor(
    private readonly services: ImportServices & {
      documentPicker: DocumentPicker;
    },
    private readonly onSchemesChange: () => void,
  ) {}

  /** Never rejects: files that cannot be removed now are tried again by the next clean-up. */
  removeStrayFiles(): Promise<void> {
    return this.enqueue(() => removeStrayFiles(this.services).catch(() => {}));
  }

  /** Resolves when the import has ended; the state holds the outcome. */
  async startImport(): Promise<void> {
    if (isImportBusy(this.store.getState())) {
      return;
    }
    this.store.setState({
      status: { kind: 'picking' },
      fileName: '',
      percent: 0,
    });
    try {
      const file = await this.services.documentPicker.pickFile('scheme');
      this.setStatus(
        file === null
          ? { kind: 'idle' }
          : { kind: 'imported', result: await this.runImport(file) },
      );
    } catch (error) {
      const failure = getImportFailure(error);
      this.setStatus(
        failure.code === 'cancelled'
          ? { kind: 'idle' }
          : { kind: 'failed', failure },
      );
    }
  }

  chooseSchemas(ids: readonly string[]): void {
    if (this.store.getState().status.kind === 'choosing') {
      this.setStatus({ kind: 'running' });
      this.resolveChoice?.(ids);
    }
  }

  cancelImport(): void {
    if (this.task !== null) {
      this.setStatus({ kind: 'cancelling' });
      this.task.cancel();
      this.resolveChoice?.([]);
    }
  }

  dismissOutcome(): void {
    if (!isImportBusy(this.store.getState())) {
      this.setStatus({ kind: 'idle' });
    }
  }

  /** Throws when the scheme cannot be deleted. Resolves when its files, and a dictionary that it alone used, are gone. */
  deleteScheme(schemeId: string): Promise<void> {
    this.services.schemes.deleteScheme(schemeId);
    const { status } = this.store.getState();
    if (status.kind === 'imported') {
      this.dismissOutcome();
    }
    this.onSchemesChange();
    return this.removeStrayFiles();
  }

  private async runImport(file: PickedFile): Promise<ImportResult> {
    const task = ImportTask.start(this.services.scheduler, fraction =>
      this.store.setState({ percent: Math.floor(fraction * 100) }),
    );
    this.task = task;
    this.store.setState({ status: { kind: 'running' }, fileName: file.name });
    try {
      const result = await this.enqueue(() =>
        importFile(task, this.services, file, choices => {
          task.assertNotCancelled();
          return this.requestChoice(choices);
        }),
      );
      this.onSchemesChange();
      return result;
    } finally {
      this.task = null;
      this.resolveChoice = null;
    }
  }

  /** Asks only when there is something to choose. When no schema is usable, the first one's failure is the outcome. */
  private async requestChoice(
    choices: readonly SchemaChoice[],
  ): Promise<readonly string[]> {
    if (
      choices.length === 1 ||
      choices.every(({ failure }) => failure !== null)
    ) {
      return [choices[0].id];
    }
    return new Promise(resolve => {
      this.resolveChoice = resolve;
      this.setStatus({ kind: 'choosing', choices });
    });
  }

  private enqueue<Result>(runJob: () => Promise<Result>): Promise<Result> {
    const job = this.queue.then(runJob);
    this.queue = Promise.allSettled([job]).then(() => {});
    return job;
  }

  private setStatus(status: ImportStatus): void {
    this.store.setState({ status });
  }
}
