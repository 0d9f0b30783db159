import { Store } from '../../services/Store';
import type { ClipEntry } from '../../storage/models';
import type { ClipboardRepository } from '../../storage/repositories';
import type { DraftEditor } from '../draft/DraftEditor';

type ClipboardNotice = 'empty' | 'tooLong' | 'writeFailed';

interface ClipboardState {
  entries: readonly ClipEntry[];
  notice: ClipboardNotice | null;
}

const UNLOADED_STATE: ClipboardState = { entries: [], notice: null };

/** The saved clipboard history. It has no access to the system clipboard: the Paste control hands it text. */
export class ClipboardTool {
  readonly state = new Store(UNLOADED_STATE);

  constructor(
    private readonly repository: ClipboardRepository,
    private readonly editor: DraftEditor,
  ) {}

  loadEntries(notice: ClipboardNotice | null = null): void {
    this.state.setState({ entries: this.repository.listEntries(), notice });
  }

  /** A full history holds two million characters, too much to retain while it is not shown. */
  unloadEntries(): void {
    this.state.setState(UNLOADED_STATE);
  }

  /** Adds `text` to the Buffer and to the history; each applies its own size limit. */
  collectText(text: string): void {
    if (text.trim() === '') {
      this.state.setState({ notice: 'empty' });
      return;
    }
    this.editor.appendText(text, 'clipboard');
    this.writeHistory(() => this.repository.addEntry(text));
  }

  deleteEntry(id: string): void {
    this.writeHistory(() => this.repository.deleteEntry(id));
  }

  clearEntries(): void {
    this.writeHistory(() => this.repository.clearEntries());
  }

  private writeHistory(write: () => string | void): void {
    try {
      this.loadEntries(write() === 'tooLong' ? 'tooLong' : null);
    } catch {
      this.state.setState({ notice: 'writeFailed' });
    }
  }
}
